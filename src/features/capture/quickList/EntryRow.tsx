import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountStepper } from '@/components/form/CountStepper';
import { IconButton } from '@/components/IconButton';
import { SupportingText } from '@/components/SupportingText';
import { usePositionFormatter } from '@/core/coordinates/usePositionFormatter';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { spacing } from '@/core/theme/tokens';
import { isPoorAccuracy } from '@/features/position/positionNotice';

import type { QuickListEntry } from './quickListEntry';

/** Below this width, the stepper wraps below the name. */
const MIN_LABEL_WIDTH = 168;

interface EntryRowProps {
  entry: QuickListEntry;
  onChangeCount: (individualCount: number | null) => void;
  onRemove: () => void;
}

export function EntryRow({ entry, onChangeCount, onRemove }: EntryRowProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatRecent } = useDateFormatter();
  const { formatOrigin } = usePositionFormatter();
  const { fontScale } = useWindowDimensions();
  const { text: name, isItalic } = getTaxonDisplayName(entry.taxon, language);

  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <IconButton
          icon={X}
          color="onSurfaceVariant"
          accessibilityLabel={t('quickRecord.list.remove', { name })}
          onPress={onRemove}
        />
        <View accessible style={styles.textColumn}>
          <AppText scientific={isItalic}>{name}</AppText>
          <SupportingText>
            {formatRecent(entry.sighting.observedAt)}
            {isPoorAccuracy(entry.sighting.accuracyM) && (
              <AppText color="warning">{` · ${formatOrigin(entry.sighting)}`}</AppText>
            )}
          </SupportingText>
        </View>
      </View>
      <CountStepper
        label={t('quickRecord.list.count', { name })}
        value={entry.sighting.individualCount}
        onChange={onChangeCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  textColumn: { flex: 1 },
});
