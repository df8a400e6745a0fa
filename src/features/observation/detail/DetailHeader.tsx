import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { motion, spacing } from '@/core/theme/tokens';
import type { ObservationDetail } from '@/types/observation';

import { openEditor } from '../navigation';
import { PhotoStatusBar } from './hero/PhotoStatusBar';

export const HEADER_HEIGHT = 56;

interface DetailHeaderProps {
  observation: ObservationDetail;
  /** Height of the status bar that overlaps the header. */
  topInset: number;
  isOpaque: boolean;
  onBack?: () => void;
  onClose?: () => void;
  onOpenMenu: () => void;
}

/** Buttons that float over the hero, or a solid bar with the name once the hero has scrolled out. */
export function DetailHeader({
  observation,
  topInset,
  isOpaque,
  onBack,
  onClose,
  onOpenMenu,
}: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getObservationName = useObservationName();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: motion.shortMs }),
  }));
  const name = getObservationName(observation);
  const hasMedia = observation.media.length > 0;
  const floatingVariant = hasMedia ? 'overPhoto' : 'outlined';

  const menuButton = (
    <IconButton
      variant={isOpaque ? 'plain' : floatingVariant}
      icon={Ellipsis}
      accessibilityLabel={t('detail.moreActions')}
      onPress={onOpenMenu}
    />
  );

  return (
    <View style={[styles.header, { paddingTop: topInset }]}>
      {hasMedia && !isOpaque && topInset > 0 && <PhotoStatusBar height={topInset} />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          !isOpaque && styles.nonInteractive,
          backgroundStyle,
        ]}
      />
      {isOpaque ? (
        <ScreenHeader
          title={name.text}
          scientific={name.isItalic}
          onBack={onBack}
          onClose={onClose}
          actions={menuButton}
        />
      ) : (
        <View style={styles.floatingButtons}>
          {onBack && (
            <IconButton
              variant={floatingVariant}
              icon={ChevronLeft}
              accessibilityLabel={t('common.back')}
              onPress={onBack}
            />
          )}
          {onClose && (
            <IconButton
              variant={floatingVariant}
              icon={X}
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          )}
          <IconButton
            variant={floatingVariant}
            icon={Pencil}
            accessibilityLabel={t('common.edit')}
            onPress={() => openEditor(observation.id)}
            style={styles.editButton}
          />
          {menuButton}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
  },
  nonInteractive: { pointerEvents: 'none' },
  floatingButtons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  editButton: { marginLeft: 'auto' },
}));
