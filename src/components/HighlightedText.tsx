import type { ReactNode } from 'react';

import { findMatchRanges } from '@/core/text/findMatchRanges';
import { createThemedStyles } from '@/core/theme/createThemedStyles';

import { AppText, type AppTextProps } from './AppText';
import { splitByRanges } from './splitByRanges';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Its matches in `text` are highlighted. */
  query: string;
}

export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps): ReactNode {
  const styles = useStyles();

  return (
    <AppText {...textProps}>
      {splitByRanges(text, findMatchRanges(text, query)).map((segment, index) =>
        segment.isInRange ? (
          <AppText key={index} color="onSurface" style={styles.highlight}>
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.highlight },
}));
