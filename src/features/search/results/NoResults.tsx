import SearchX from 'lucide-react-native/icons/search-x';
import type { Dispatch, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { ObservationFilter } from '@/types/observation';

import { hasChipFilter, hasSearchText, type SearchAction } from '../searchState';

interface NoResultsProps {
  filter: ObservationFilter;
  dispatch: Dispatch<SearchAction>;
}

export function NoResults({ filter, dispatch }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const title = t('search.noResults.title');
  useAnnouncement(title);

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
