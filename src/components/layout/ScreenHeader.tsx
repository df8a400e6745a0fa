import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
  scientific?: boolean;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  actions,
  scientific,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoint();
  // The leading side mirrors the width of `actions`, which centres `title` in the header.
  const [actionsWidth, setActionsWidth] = useState<number>(sizes.touchTarget);

  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.leadingSide, { width: actionsWidth }]}>
        {onBack && (
          <IconButton icon={ChevronLeft} accessibilityLabel={t('common.back')} onPress={onBack} />
        )}
        {onClose && (
          <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
        )}
      </View>
      {title ? (
        <AppText
          variant={isNarrow ? 'tile' : 'section'}
          align="center"
          scientific={scientific}
          accessibilityRole="header"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
        style={styles.side}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  // Shrinks to its button before `title` has to wrap.
  leadingSide: { flexShrink: 10_000 },
  title: { flexGrow: 1, flexShrink: 1 },
});
