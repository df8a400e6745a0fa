import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { TaskProgress } from '@/components/task/TaskProgress';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { createFilterParams, parseFilterParams } from '@/core/observation/filterParams';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { countSightings } from '@/db/sightings/sightingQueries';

import { type ExportChoices, ExportForm } from './ExportForm';
import { useExport } from './useExport';

export function ExportScreen(): ReactNode {
  const { t, language } = useTranslation();
  const filter = parseFilterParams(useLocalSearchParams());
  const isFiltered = Object.keys(createFilterParams(filter)).length > 0;
  const [choices, setChoices] = useState<ExportChoices>({
    // German, French and Italian Excel open a comma-separated file as a single column.
    format: language === 'en' ? 'csv' : 'semicolonCsv',
    precision: null,
  });
  const { task, errorMessage } = useExport(filter);
  const countQuery = useDatabaseQuery(['exportedSightingCount', filter], (database) =>
    countSightings(database, filter),
  );

  function renderContent(sightingCount: number): ReactNode {
    if (task.isRunning) return <TaskProgress task={task} title={t('exportRecords.exporting')} />;

    if (sightingCount === 0) {
      return (
        <EmptyState
          icon={Share}
          title={t('exportRecords.emptyTitle')}
          message={t(isFiltered ? 'exportRecords.emptySelection' : 'exportRecords.emptyNotebook')}
          action={{ label: t('exportRecords.goBack'), onPress: router.back }}
        />
      );
    }

    const header = (
      <>
        {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
        <Card>
          <ListRow
            icon={isFiltered ? Search : BookOpen}
            title={t(isFiltered ? 'exportRecords.selection' : 'exportRecords.wholeNotebook')}
            subtitle={t('common.sightingCount', { count: sightingCount })}
          />
        </Card>
      </>
    );
    return (
      <ExportForm
        header={header}
        choices={choices}
        onChange={setChoices}
        onExport={task.startTask}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('exportRecords.title')} onBack={router.back} />
      <QueryContent query={countQuery}>{renderContent}</QueryContent>
    </Screen>
  );
}
