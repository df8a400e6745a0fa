import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { sizes, spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { SupportingText } from './SupportingText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Further lines below `subtitle`. */
  children?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  /** A non-interactive element inside the press area, such as a Badge. */
  accessory?: ReactNode;
  /** A control outside the press area, so that a screen reader can focus it separately. */
  trailing?: ReactNode;
  showChevron?: boolean;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
  selected?: boolean;
  accessibilityLabel?: string;
  /** Set when `onPress` leaves the app. */
  role?: 'link';
}

export function ListRow({
  title,
  subtitle,
  children,
  icon,
  leading,
  value,
  accessory,
  trailing,
  showChevron = false,
  onPress,
  destructive = false,
  disabled = false,
  selected,
  accessibilityLabel,
  role,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { hasLargeFont } = useBreakpoint();
  const hasTrailing = Boolean(trailing);
  const bodyStyle = [
    styles.body,
    hasTrailing && styles.bodyWithTrailing,
    disabled && styles.disabled,
  ];

  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'error' : 'onSurfaceVariant'} />}
      {leading}
      <View style={styles.textColumn}>
        <AppText color={destructive ? 'error' : 'onSurface'}>{title}</AppText>
        <SupportingText>{subtitle}</SupportingText>
        {hasLargeFont && <SupportingText>{value}</SupportingText>}
        {children}
      </View>
      {value !== undefined && !hasLargeFont && (
        <AppText variant="secondary" color="onSurfaceVariant" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
      {selected && <Icon icon={Check} color="primary" />}
      {showChevron && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          accessibilityLabel={accessibilityLabel}
          aria-selected={selected}
          disabled={disabled}
          onPress={() => onPress()}
          pressedStyle={styles.pressed}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          style={bodyStyle}
        >
          {content}
        </View>
      )}
      {hasTrailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingHorizontal: sizes.listRowInset,
    paddingVertical: 10,
  },
  bodyWithTrailing: { paddingRight: spacing.xs },
  textColumn: { flex: 1 },
  value: { maxWidth: '45%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.5 },
}));
