import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Thumbnail } from '@/components/Thumbnail';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import type { AlbumNode } from '@/db/album/albumQueries';
import { ObservationTile } from '@/features/observation/list/ObservationTile';
import { TileRow } from '@/features/observation/list/TileRow';

import { AlbumChildItem } from './AlbumChildItem';
import type { AlbumRow } from './albumRows';
import { useAlbumTitle } from './useAlbumTitle';

interface AlbumListRowProps {
  row: AlbumRow;
  node: AlbumNode;
  columnCount: number;
  onShowMore: () => void;
}

export function AlbumListRow({ row, node, columnCount, onShowMore }: AlbumListRowProps): ReactNode {
  const { t } = useTranslation();
  const name = useAlbumTitle(node).text;

  switch (row.type) {
    case 'recordedChildren':
      return (
        <TileRow
          items={row.children}
          columnCount={columnCount}
          renderTile={(child) => <AlbumChildItem child={child} parentPath={node.path} />}
        />
      );
    case 'toIdentify':
      return <ToIdentifyRow count={node.ownObservationCount} />;
    case 'ownHeading':
      return <Heading title={t('album.ownObservations', { name })} />;
    case 'ownObservations':
      return (
        <TileRow
          items={row.observations}
          columnCount={columnCount}
          renderTile={(observation) => <ObservationTile observation={observation} />}
        />
      );
    case 'showMore':
      return (
        <View style={styles.block}>
          <Button label={t('album.showMore')} variant="outline" onPress={onShowMore} />
        </View>
      );
    case 'unrecordedHeading':
      return <Heading title={t('album.notRecorded')} />;
    case 'unrecordedChild':
      return (
        <View style={styles.listRow}>
          <ListGroupItem index={row.index} count={row.count}>
            <AlbumChildItem child={row.child} parentPath={node.path} />
          </ListGroupItem>
        </View>
      );
  }
}

function Heading({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.block}>
      <SectionLabel title={title} />
    </View>
  );
}

function ToIdentifyRow({ count }: { count: number }): ReactNode {
  const { t, formatNumber } = useTranslation();
  return (
    <View style={styles.block}>
      <ListGroup>
        <ListRow
          leading={<Thumbnail uri={null} fallbackIcon={CircleQuestionMark} />}
          title={t('common.toIdentify')}
          subtitle={t('album.toIdentifyHint')}
          accessory={<Badge tone="warning" label={formatNumber(count)} />}
          accessibilityLabel={`${t('common.toIdentify')}, ${t('common.observationCount', { count })}`}
          showChevron
          onPress={() => router.navigate('/album/unidentified')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md / 2 },
  listRow: { paddingHorizontal: spacing.lg },
});
