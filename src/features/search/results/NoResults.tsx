import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import SearchX from 'lucide-react-native/icons/search-x';
import type { Dispatch, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { ObservationFilter } from '@/types/observation';

import { isRangeReversed } from '../filters/dateRange';
import { hasChipFilter, hasSearchText, type SearchAction } from '../searchState';

interface NoResultsProps {
  filter: ObservationFilter;
  dispatch: Dispatch<SearchAction>;
}

export function NoResults({ filter, dispatch }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const isReversed = isRangeReversed(filter);
  const title = t(isReversed ? 'search.reversed.title' : 'search.noResults.title');
  useAnnouncement(title);

  if (isReversed) {
    const changes = { fromDate: filter.toDate, toDate: filter.fromDate };
    return (
      <EmptyState
        icon={CalendarX}
        title={title}
        message={t('search.reversed.message')}
        action={{
          label: t('search.reversed.swap'),
          icon: ArrowLeftRight,
          onPress: () => dispatch({ type: 'changeFilter', changes }),
        }}
      />
    );
  }

  const actionType = hasSearchText(filter) && hasChipFilter(filter) ? 'keepTextOnly' : 'reset';
  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message={t(
        hasChipFilter(filter) ? 'search.noResults.filterHint' : 'search.noResults.textHint',
      )}
      secondaryAction={{
        label: t(`search.noResults.${actionType}`),
        onPress: () => dispatch({ type: actionType }),
      }}
    />
  );
}
