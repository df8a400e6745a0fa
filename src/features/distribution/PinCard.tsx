import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { subscribeToBackPress } from '@/components/subscribeToBackPress';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { sizes, spacing } from '@/core/theme/tokens';
import type { PinnedObservation } from '@/db/distribution/pinQueries';
import type { DatabasePages } from '@/db/hooks/useDatabasePages';
import { OpenInSheet } from '@/features/map/links/OpenInSheet';

import { PinnedObservationRow } from './PinnedObservationRow';

interface PinCardProps {
  pinCount: number;
  observations: DatabasePages<PinnedObservation>;
  onClose: () => void;
}

/** Lists the observations at the selected pin, over the lower edge of the map. */
export function PinCard({ pinCount, observations, onClose }: PinCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getObservationName = useObservationName();
  const [linkTarget, setLinkTarget] = useState<PinnedObservation | null>(null);
  const { query, loadNextPage } = observations;
  const title = t('distribution.sightingsHere', { count: pinCount });
  const isFocused = useIsFocused();
  // Subscribing again for a new `onClose` would put the card ahead of a sheet that covers it.
  const closeCard = useEffectEvent(onClose);
  useAnnouncement(title);

  useEffect(() => (isFocused ? subscribeToBackPress(() => closeCard()) : undefined), [isFocused]);

  if (query.isPending) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" accessibilityRole="header" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={X}
          size="small"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </View>
      {query.isError && (
        <ListRow
          title={t('distribution.loadFailed')}
          subtitle={t('common.retry')}
          onPress={() => query.refetch()}
        />
      )}
      {/* Unlike FlashList, FlatList takes the height of its rows. */}
      <FlatList
        data={query.data}
        renderItem={({ item }) => (
          <PinnedObservationRow observation={item} onOpenIn={() => setLinkTarget(item)} />
        )}
        ItemSeparatorComponent={Divider}
        onEndReached={loadNextPage}
        alwaysBounceVertical={false}
      />
      {linkTarget && (
        <OpenInSheet
          visible
          position={linkTarget}
          label={getObservationName(linkTarget).text}
          onClose={() => setLinkTarget(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Leaves the attribution visible.
    bottom: spacing.xl + spacing.xs,
    maxWidth: 480,
    maxHeight: '50%',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: sizes.listRowInset,
    // Aligns the button with those of the rows.
    paddingRight: spacing.sm + spacing.md,
    backgroundColor: colors.surfaceVariant,
  },
  title: { flex: 1 },
}));
