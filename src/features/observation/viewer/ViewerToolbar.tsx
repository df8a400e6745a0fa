import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { sizes, spacing } from '@/core/theme/tokens';

import { MediaCounter } from './MediaCounter';

export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface ViewerToolbarProps {
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** The arrows are the alternative to swiping, for screen readers and gloves. */
export function ViewerToolbar({
  index,
  count,
  onIndexChange,
  onClose,
}: ViewerToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.toolbar, { top, left, right }]}>
      <IconButton
        variant="overPhoto"
        icon={X}
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
      {count > 1 && (
        <View style={styles.paging}>
          <IconButton
            variant="overPhoto"
            icon={ChevronLeft}
            accessibilityLabel={t('detail.media.previous')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <MediaCounter index={index} count={count} />
          <IconButton
            variant="overPhoto"
            icon={ChevronRight}
            accessibilityLabel={t('detail.media.next')}
            disabled={index === count - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  paging: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
