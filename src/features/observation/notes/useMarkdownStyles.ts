import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';
import { fontFamilies, getScientificStyle, typography } from '@/core/theme/typography';

/** The keys are the node types of react-native-markdown-display. */
export const useMarkdownStyles = createThemedStyles((colors) => {
  const code = { ...typography.monoSmall, backgroundColor: colors.surfaceVariant, borderWidth: 0 };
  const codeBlock = { ...code, borderRadius: radius.chip, padding: spacing.md };
  const listMarker = { marginLeft: spacing.xs, marginRight: spacing.sm };

  return {
    body: { ...typography.body, color: colors.onSurface, gap: spacing.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    textgroup: { flexShrink: 1 },
    heading1: typography.headline,
    heading2: typography.section,
    heading3: typography.bodyStrong,
    heading4: typography.bodyStrong,
    heading5: typography.label,
    heading6: typography.label,
    // Each weight and slant is a font family, so the library's synthetic ones are reset.
    strong: { fontFamily: fontFamilies.sansSemiBold, fontWeight: 'normal' },
    em: { ...getScientificStyle('body'), fontStyle: 'normal' },
    link: { color: colors.primary },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      backgroundColor: 'transparent',
      borderColor: colors.outlineVariant,
      marginLeft: 0,
      paddingHorizontal: spacing.md,
    },
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colors.outlineVariant },
    table: { borderColor: colors.outlineVariant, borderBottomWidth: 0 },
    tr: { borderColor: colors.outlineVariant },
    th: typography.label,
  };
});
