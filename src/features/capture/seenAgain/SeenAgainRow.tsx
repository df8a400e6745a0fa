import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/Thumbnail';
import { getDistanceM } from '@/core/coordinates/distance';
import { usePositionFormatter } from '@/core/coordinates/usePositionFormatter';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { NO_BREAK_SPACE } from '@/core/text/whitespace';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { SeenAgainItem } from '@/db/observations/listSeenAgain';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import { useSaveSighting } from '@/features/sighting/useSaveSighting';
import { getPathIcon } from '@/features/taxonomy/getGroupIcon';
import { useTaxonPath } from '@/features/taxonomy/useTaxonPath';
import { useMediaUri } from '@/services/useMediaUri';

import { DelayedTouchView } from '../doubleTap';
import { createInstantSighting, getAccuratePosition } from '../instantSighting';

const THUMBNAIL_SIZE = 48;
const NARROW_THUMBNAIL_SIZE = 40;
/** A shorter distance is GPS noise. */
const MIN_DISPLAYED_DISTANCE_M = 10;

interface SeenAgainRowProps {
  item: SeenAgainItem;
  onSaved: () => void;
  onPositionRequired: () => void;
}

/**
 * A fix must not change its height, which would move the buttons of the other rows. So its text
 * wraps only with a large font, and then omits the distance.
 */
export function SeenAgainRow({ item, onSaved, onPositionRequired }: SeenAgainRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeFont, isNarrow } = useBreakpoint();
  const maxLineCount = hasLargeFont ? undefined : 1;
  const { formatDay, formatDayInline } = useDateFormatter();
  const { formatDistance } = usePositionFormatter();
  const getObservationName = useObservationName();
  const { fix, getFreshFix } = useCurrentPosition();
  const thumbnailUri = useMediaUri(item.coverThumbUri);
  const taxonPath = useTaxonPath(item.taxon?.id ?? null).data ?? [];
  const name = getObservationName(item);
  const { saveSighting } = useSaveSighting({
    observationId: item.id,
    sightingId: undefined,
    // The name reveals a tap on the wrong row while Undo is still available.
    successMessage: t('quickRecord.recorded', { name: name.text }),
    onSaved,
  });

  function formatSubtitle(): string {
    const userPosition = getAccuratePosition(fix);
    if (!userPosition || hasLargeFont) return formatDay(item.lastObservedAt);
    const distanceM = getDistanceM(userPosition, item.position);
    const date = formatDayInline(item.lastObservedAt);
    if (distanceM < MIN_DISPLAYED_DISTANCE_M) {
      return t('quickRecord.seenAgain.hereAndDate', { date });
    }
    const distance = formatDistance(distanceM);
    return isNarrow
      ? `${distance} · ${date}`
      : t('quickRecord.seenAgain.distanceAndDate', { distance, date });
  }

  function recordSighting(): void {
    const position = getAccuratePosition(getFreshFix());
    if (position) saveSighting(createInstantSighting(position));
    else onPositionRequired();
  }

  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {!hasLargeFont && (
        <Thumbnail
          uri={thumbnailUri}
          size={isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
          fallbackIcon={getPathIcon(taxonPath)}
        />
      )}
      <View accessible style={styles.textColumn}>
        <AppText scientific={name.isItalic} numberOfLines={maxLineCount}>
          {name.text}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={maxLineCount}>
          {formatSubtitle()}
        </AppText>
      </View>
      {/* This button appears where the one that opens the sheet was. */}
      <DelayedTouchView>
        <IconButton
          icon={Plus}
          variant="tonal"
          size="large"
          accessibilityLabel={t('quickRecord.seenAgain.record', { name: name.text })}
          onPress={recordSighting}
        />
      </DelayedTouchView>
    </View>
  );
}

export function SeenAgainPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.placeholder, styles.thumbnailPlaceholder]} />
      <View style={styles.textColumn}>
        {/* Blank text gives the row its final height at any font scale. */}
        <AppText style={[styles.placeholder, styles.titlePlaceholder]}>{NO_BREAK_SPACE}</AppText>
        <AppText variant="secondary">{NO_BREAK_SPACE}</AppText>
      </View>
      <View style={[styles.placeholder, styles.buttonPlaceholder]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.listRowInset,
    paddingVertical: 6,
  },
  narrowRow: { gap: spacing.sm },
  textColumn: { flex: 1 },
  placeholder: { backgroundColor: colors.surfaceVariant, borderRadius: radius.chip },
  thumbnailPlaceholder: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  titlePlaceholder: { width: '60%' },
  buttonPlaceholder: { width: sizes.primaryAction, height: sizes.primaryAction },
}));
