import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listSeenAgain } from '@/db/observations/listSeenAgain';
import { AccuracyBadge } from '@/features/position/AccuracyBadge';
import type { ObservationSummary } from '@/types/observation';

import { SeenAgainPlaceholder, SeenAgainRow } from './SeenAgainRow';
import { useSortOrigin } from './useSortOrigin';

interface SeenAgainSectionProps {
  onClose: () => void;
  onPositionRequired: (observation: ObservationSummary) => void;
}

export function SeenAgainSection({
  onClose,
  onPositionRequired,
}: SeenAgainSectionProps): ReactNode {
  const { t } = useTranslation();
  const { origin, updateOrigin } = useSortOrigin();
  // Runs before the first fix too: its row count gives the sheet its final height.
  const query = useDatabaseQuery(
    ['seenAgain', origin ?? null],
    (database) => listSeenAgain(database, origin ?? null),
    { keepsPreviousData: true },
  );
  const isOrderFinal = origin !== undefined && !query.isPlaceholderData;
  const isEmpty = query.data?.length === 0;

  function openQuickList(): void {
    onClose();
    router.navigate('/quick-list');
  }

  return (
    <>
      <SectionHeader
        title={t(isEmpty ? 'quickRecord.list.title' : 'quickRecord.seenAgain.title')}
        trailing={
          updateOrigin && !isEmpty ? (
            <Button
              variant="text"
              size="small"
              icon={LocateFixed}
              label={t('quickRecord.seenAgain.showNearest')}
              onPress={updateOrigin}
            />
          ) : (
            <AccuracyBadge />
          )
        }
      />
      {query.isError && (
        <Banner
          tone="error"
          message={t('quickRecord.seenAgain.loadFailed')}
          actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
        />
      )}
      <ListGroup>
        {query.data?.map((item) =>
          isOrderFinal ? (
            <SeenAgainRow
              key={item.id}
              item={item}
              onSaved={onClose}
              onPositionRequired={() => onPositionRequired(item)}
            />
          ) : (
            <SeenAgainPlaceholder key={item.id} />
          ),
        )}
        <ListRow
          icon={Search}
          title={t(`quickRecord.seenAgain.${isEmpty ? 'findFirst' : 'findAnother'}`)}
          showChevron
          onPress={openQuickList}
        />
      </ListGroup>
    </>
  );
}
