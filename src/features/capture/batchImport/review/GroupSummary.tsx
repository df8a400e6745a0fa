import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { isFutureTime } from '@/core/datetime/sightingTime';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { sizes } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { type BatchGroup, getGroupSighting } from '../batchGroup';

interface GroupSummaryProps {
  group: BatchGroup;
  onPress: () => void;
}

export function GroupSummary({ group, onPress }: GroupSummaryProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const { isNarrow } = useBreakpoint();
  const sighting = getGroupSighting(group);
  const name = group.taxon && getTaxonDisplayName(group.taxon, language);
  const isVideo = group.items.every(({ media }) => media.kind === 'video');
  const missingSource = isVideo ? 'missingInVideo' : 'missing';
  const sourceText = t(`batchImport.source.${sighting.position?.source ?? missingSource}`);
  // Beside the Set button, or in a narrow window, one line would wrap inside `sourceText`.
  const separator = sighting.position && !isNarrow ? ' · ' : '\n';

  return (
    <Touchable onPress={() => onPress()} style={styles.summary}>
      {name ? (
        <AppText scientific={name.isItalic}>{name.text}</AppText>
      ) : (
        <AppText variant="bodyStrong" color="primary">
          {t('batchImport.group.chooseTaxon')}
        </AppText>
      )}
      <AppText variant="secondary" color={sighting.position ? 'onSurfaceVariant' : 'warning'}>
        {[formatShortDateTime(sighting.observedAt), sourceText].join(separator)}
      </AppText>
      {sighting.isPhotoDateMissing && (
        <AppText variant="secondary" color="warning">
          {t(isVideo ? 'sighting.noVideoDate' : 'sighting.noPhotoDate')}
        </AppText>
      )}
      {isFutureTime(sighting) && (
        <AppText variant="secondary" color="warning">
          {t('batchImport.group.futureTime')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
