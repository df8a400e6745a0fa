import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { SupportingText } from '@/components/SupportingText';
import { Touchable } from '@/components/Touchable';
import { formatPosition } from '@/core/coordinates/formatPosition';
import { usePositionFormatter } from '@/core/coordinates/usePositionFormatter';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { preventLineBreaks } from '@/core/text/whitespace';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { sizes, spacing } from '@/core/theme/tokens';
import { useSettings } from '@/stores/settingsStore';
import type { Sighting } from '@/types/sighting';

interface SightingRowProps {
  sighting: Sighting;
  onPress: () => void;
}

export function SightingRow({ sighting, onPress }: SightingRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { formatOrigin } = usePositionFormatter();
  const { coordFormat } = useSettings();
  const styles = useStyles();
  const position = formatPosition(sighting, coordFormat);

  return (
    <Touchable
      accessibilityHint={t('detail.sighting.menuHint')}
      onPress={onPress}
      pressedStyle={styles.pressed}
      style={styles.row}
    >
      <View style={styles.textColumn}>
        <View style={styles.line}>
          <AppText variant="bodyStrong">{formatDateTime(sighting.observedAt)}</AppText>
          {sighting.individualCount !== null && (
            <Badge
              label={t('detail.sighting.individualCount', { count: sighting.individualCount })}
            />
          )}
        </View>
        <AppText variant="monoSmall" color="onSurfaceVariant">
          {`${position.text} · ${preventLineBreaks(formatOrigin(sighting))}`}
        </AppText>
        {position.isFallback && (
          <AppText variant="caption" color="warning">
            {t('position.lv95Fallback')}
          </AppText>
        )}
        <SupportingText>{sighting.note}</SupportingText>
      </View>
      <Icon icon={Ellipsis} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.listRowInset,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.pressed },
  textColumn: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
