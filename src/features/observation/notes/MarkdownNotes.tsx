import type { ReactNode } from 'react';
import { Text } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { useOpenUrl } from '@/components/useOpenUrl';

import { useMarkdownStyles } from './useMarkdownStyles';

const ALLOWED_LINK_PATTERN = /^(https?|mailto):/i;

// Loading an image would tell its server that the note was opened.
const markdownParser = MarkdownIt({ linkify: true }).disable('image');
// Without this, text such as "ca.20m.ch" would become a link.
markdownParser.linkify.set({ fuzzyLink: false });
// A link with any other scheme stays plain text.
markdownParser.validateLink = (url: string) => ALLOWED_LINK_PATTERN.test(url);

export function MarkdownNotes({ markdown }: { markdown: string }): ReactNode {
  const styles = useMarkdownStyles();
  const openUrl = useOpenUrl();

  const rules: RenderRules = {
    link: (node, children) => (
      <Text key={node.key} role="link" onPress={() => openUrl(node.attributes.href)}>
        {children}
      </Text>
    ),
  };

  return (
    <Markdown markdownit={markdownParser} rules={rules} style={styles}>
      {markdown}
    </Markdown>
  );
}
