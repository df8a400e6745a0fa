import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';

import type { TileNoticeKind } from './MapNotice';

/** One line along the top edge, so that it covers no pin. */
export function MiniMapNotice({ kind }: { kind: TileNoticeKind }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.notice}>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
        {t(`map.shortNotice.${kind}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    alignSelf: 'flex-start',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  text: { fontSize: 11 },
}));
