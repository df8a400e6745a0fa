import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/ThemeProvider';

const STROKE_WIDTH = 1.75;

export interface GlyphProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** A Lucide icon or one of `icons/groupIcons`. */
export type IconComponent = ComponentType<GlyphProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'onSurface' }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
