import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { isItalicRank } from '@/core/observation/displayName';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { TreeNode } from '@/db/taxa/treeNodes';

const CHEVRON_SIZE = 18;
/** Deeper rows share one indent, so that their names still fit a narrow phone. */
const MAX_INDENT_DEPTH = 8;

interface TreeRowProps {
  node: TreeNode;
  isHighlighted: boolean;
  onToggle: () => void;
  onOpenMenu: () => void;
}

export function TreeRow({ node, isHighlighted, onToggle, onOpenMenu }: TreeRowProps): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const { name, rank, depth, hasChildren, isExpanded } = node;
  const commonName = node.commonNames[language];
  const indentWidth = useBreakpoint().isNarrow ? spacing.sm : spacing.md;
  const paddingLeft = indentWidth * (1 + Math.min(depth, MAX_INDENT_DEPTH));

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <Touchable
        aria-expanded={hasChildren ? isExpanded : undefined}
        onPress={hasChildren ? onToggle : onOpenMenu}
        onLongPress={onOpenMenu}
        pressedStyle={styles.pressed}
        style={[styles.body, { paddingLeft }]}
      >
        <View style={styles.chevron}>
          {hasChildren && (
            <Icon
              icon={isExpanded ? ChevronDown : ChevronRight}
              size={CHEVRON_SIZE}
              color="onSurfaceVariant"
            />
          )}
        </View>
        <View style={styles.textColumn}>
          <AppText>
            <AppText scientific={isItalicRank(rank)}>{name}</AppText>{' '}
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`taxonomy.inlineRank.${rank}`)}
            </AppText>
          </AppText>
          {commonName !== undefined && commonName !== name && (
            <AppText variant="caption" color="onSurfaceVariant">
              {commonName}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('taxonomy.tree.actions', { name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.primaryContainer },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.listRow,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  chevron: { width: CHEVRON_SIZE },
  textColumn: { flex: 1 },
}));
