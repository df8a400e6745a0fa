import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SupportingText } from '@/components/SupportingText';
import { formatPosition } from '@/core/coordinates/formatPosition';
import { usePositionFormatter } from '@/core/coordinates/usePositionFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { sizes, spacing } from '@/core/theme/tokens';
import { MiniMap } from '@/features/map/MiniMap';
import { useSettings } from '@/stores/settingsStore';
import type { SightingPosition } from '@/types/position';

interface PositionCardProps {
  position: SightingPosition | null;
  isSearching: boolean;
  note?: string;
  onEnterManually: () => void;
}

export function PositionCard({
  position,
  isSearching,
  note,
  onEnterManually,
}: PositionCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Card>
      {position ? (
        <MiniMap position={position} accuracyM={position.accuracyM} style={styles.map} />
      ) : (
        // As high as the map, so that the first fix causes no layout shift.
        <View aria-hidden style={[styles.map, styles.placeholder]}>
          {isSearching ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon icon={MapPinOff} size={28} color="onSurfaceVariant" />
          )}
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.summary}>
          {position ? (
            <PositionSummary position={position} />
          ) : (
            <AppText color="onSurfaceVariant">
              {t(isSearching ? 'position.searching' : 'position.missing')}
            </AppText>
          )}
          {note !== undefined && (
            <AppText variant="secondary" color="warning">
              {note}
            </AppText>
          )}
        </View>
        <Button
          variant="text"
          size="small"
          label={t('position.enterManually')}
          onPress={onEnterManually}
        />
      </View>
    </Card>
  );
}

function PositionSummary({ position }: { position: SightingPosition }): ReactNode {
  const { t } = useTranslation();
  const { formatAccuracy } = usePositionFormatter();
  const { text, isFallback } = formatPosition(position, useSettings().coordFormat);
  const source = t(`position.source.${position.source}`);

  return (
    <>
      <AppText variant="mono">{text}</AppText>
      <SupportingText>
        {position.accuracyM === null ? source : `${source}, ${formatAccuracy(position.accuracyM)}`}
      </SupportingText>
      {isFallback && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('position.lv95Fallback')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: 96 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.listRowInset,
    paddingVertical: spacing.sm,
  },
  summary: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
}));
