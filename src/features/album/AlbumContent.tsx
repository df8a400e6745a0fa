import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { AlbumNode } from '@/db/album/albumQueries';
import { ObservationGrid } from '@/features/observation/list/ObservationGrid';
import { getPathIcon } from '@/features/taxonomy/getGroupIcon';

import { AlbumGroupList } from './AlbumGroupList';
import { AlbumHeader } from './AlbumHeader';
import { useAlbumTitle } from './useAlbumTitle';

const VIEWS = ['groups', 'observations'] as const;

/** Shows the children of `node`, or all observations in its subtree. A leaf has only the latter. */
export function AlbumContent({ node }: { node: AlbumNode }): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('groups');
  const hasChildren = node.children.length > 0;
  const canSwitchView = hasChildren && node.observationCount > 0;
  const showsGroups = canSwitchView ? view === 'groups' : hasChildren;

  const viewSwitch = canSwitchView && (
    <SegmentedControl
      accessibilityLabel={t('album.view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`album.view.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  const header = <AlbumHeader node={node} viewSwitch={viewSwitch} />;

  if (showsGroups) return <AlbumGroupList node={node} header={header} />;
  return (
    <ObservationGrid
      filter={{ taxonId: node.path.at(-1)?.id }}
      header={header}
      emptyState={<EmptyNode node={node} />}
    />
  );
}

function EmptyNode({ node }: { node: AlbumNode }): ReactNode {
  const { t } = useTranslation();
  const name = useAlbumTitle(node).text;

  if (node.path.length === 0) {
    return (
      <EmptyState
        title={t('taxonomy.tree.emptyTitle')}
        message={t('taxonomy.tree.emptyMessage')}
        action={{ label: t('taxonomy.tree.title'), onPress: () => router.navigate('/tree') }}
      />
    );
  }
  return (
    <EmptyState
      icon={getPathIcon(node.path)}
      title={t('album.emptyTitle')}
      message={t('album.emptyMessage', { name })}
    />
  );
}
