import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useOpenUrl } from '@/components/useOpenUrl';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';
import type { BaseMap } from '@/types/settings';

import { TILE_PROVIDERS } from '../tiles/tileProviders';

export function MapAttribution({ baseMap }: { baseMap: BaseMap }): ReactNode {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { attribution, attributionUrl } = TILE_PROVIDERS[baseMap];

  return (
    <Touchable
      role="link"
      hitSlop={spacing.sm}
      onPress={() => openUrl(attributionUrl)}
      style={styles.link}
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.text}>
        {attribution}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  text: { fontSize: 11 },
}));
