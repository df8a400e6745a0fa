import { createContext, type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/ThemeProvider';
import {
  getMaxFontScale,
  getScientificStyle,
  type TextVariant,
  typography,
} from '@/core/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** Serif italic, reserved for genus and species names. */
  scientific?: boolean;
}

const ParentVariantContext = createContext<TextVariant | null>(null);

/** Nested in another AppText, it inherits `variant` and `color` unless it sets them. */
export function AppText({
  variant,
  color,
  align,
  scientific = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const parentVariant = use(ParentVariantContext);
  const isRoot = parentVariant === null;
  const resolvedVariant = variant ?? parentVariant ?? 'body';

  return (
    <ParentVariantContext value={resolvedVariant}>
      <Text
        maxFontSizeMultiplier={isRoot ? getMaxFontScale(resolvedVariant) : undefined}
        {...textProps}
        style={[
          (isRoot || variant) && typography[resolvedVariant],
          (isRoot || color) && { color: colors[color ?? 'onSurface'] },
          scientific && getScientificStyle(resolvedVariant),
          align && { textAlign: align },
          style,
        ]}
      />
    </ParentVariantContext>
  );
}
