import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getAlbumNode } from '@/db/album/albumQueries';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { ObservationSplitView } from '@/features/observation/list/ObservationSplitView';

import { AlbumContent } from './AlbumContent';
import { EditTreeButton } from './EditTreeButton';

export function AlbumScreen(): ReactNode {
  return (
    <ObservationSplitView>
      <Screen>
        <AlbumLevel taxonId={null} />
      </Screen>
    </ObservationSplitView>
  );
}

export function AlbumTaxonScreen(): ReactNode {
  const { taxonId } = useLocalSearchParams<{ taxonId: string }>();
  return (
    <ObservationSplitView>
      <Screen>
        <ScreenHeader onBack={router.back} actions={<EditTreeButton taxonId={taxonId} />} />
        <AlbumLevel taxonId={taxonId} />
      </Screen>
    </ObservationSplitView>
  );
}

function AlbumLevel({ taxonId }: { taxonId: string | null }): ReactNode {
  const { t, language } = useTranslation();
  const query = useDatabaseQuery(['album', taxonId, language], (database) =>
    getAlbumNode(database, taxonId, language),
  );

  return (
    <QueryContent query={query}>
      {(node) =>
        node ? (
          <AlbumContent node={node} />
        ) : (
          <EmptyState
            title={t('album.missingTitle')}
            message={t('album.missingMessage')}
            action={{ label: t('album.backToAlbum'), onPress: router.back }}
          />
        )
      }
    </QueryContent>
  );
}
