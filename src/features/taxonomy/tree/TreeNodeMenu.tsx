import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { isItalicRank } from '@/core/observation/displayName';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { countObservations } from '@/db/observations/observationQueries';
import type { TreeNode } from '@/db/taxa/treeNodes';

import { useTaxonContents } from './useTaxonContents';

export type NodeAction = 'addChild' | 'rename' | 'move' | 'delete';

interface TreeNodeMenuProps {
  node: TreeNode;
  onSelect: (action: NodeAction) => void;
  onClose: () => void;
}

export function TreeNodeMenu({ node, onSelect, onClose }: TreeNodeMenuProps): ReactNode {
  const { t } = useTranslation();
  const contents = useTaxonContents(node.id).data;
  const subtreeCounts = useDatabaseQuery(['taxa', 'subtreeCounts', node.id], (database) =>
    countObservations(database, { taxonId: node.id }),
  ).data;

  const subtitleParts = [
    t(`taxonomy.rank.${node.rank}`),
    contents?.childCount &&
      t(`taxonomy.rankCount.${contents.childRank}`, { count: contents.childCount }),
    subtreeCounts && t('common.observationCount', { count: subtreeCounts.observationCount }),
  ];
  const deleteHint = node.parent
    ? t('taxonomy.tree.contentsMove', { parentName: node.parent.name })
    : t('taxonomy.tree.rootMustBeEmpty');

  return (
    <ActionSheet
      visible
      title={<AppText scientific={isItalicRank(node.rank)}>{node.name}</AppText>}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={[
        { label: t('taxonomy.tree.addChild'), icon: Plus, onPress: () => onSelect('addChild') },
        { label: t('taxonomy.tree.rename'), icon: Pencil, onPress: () => onSelect('rename') },
        { label: t('taxonomy.tree.move'), icon: CornerDownRight, onPress: () => onSelect('move') },
        {
          label: t('common.delete'),
          description: contents?.isEmpty === false ? deleteHint : undefined,
          icon: Trash,
          destructive: true,
          onPress: () => onSelect('delete'),
        },
      ]}
      onClose={onClose}
    />
  );
}
