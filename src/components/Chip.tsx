import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { getHitSlop, Touchable } from './Touchable';

const ICON_SIZE = 16;
const REMOVE_BUTTON_WIDTH = 32;

interface ChipProps {
  label: string;
  onPress?: () => void;
  onRemove?: () => void;
  selected?: boolean;
  icon?: IconComponent;
  variant?: 'default' | 'add' | 'dropdown';
  scientific?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  onRemove,
  selected,
  icon,
  variant = 'default',
  scientific,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAdd = variant === 'add';
  const leadingIcon = isAdd ? Plus : icon;
  const unselectedColor = isAdd ? 'primary' : 'onSurface';
  const color = selected ? 'onPrimary' : unselectedColor;
  const bodyStyle = [styles.body, onRemove && styles.removableBody];

  const content = (
    <>
      {leadingIcon && <Icon icon={leadingIcon} size={ICON_SIZE} color={color} />}
      <AppText
        variant={selected || isAdd ? 'label' : 'secondary'}
        color={color}
        scientific={scientific}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {variant === 'dropdown' && !onRemove && (
        <Icon icon={ChevronDown} size={ICON_SIZE} color={color} />
      )}
    </>
  );

  return (
    <View style={[styles.chip, isAdd && styles.add, selected && styles.selected]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          aria-selected={selected}
          hitSlop={getHitSlop(styles.body.minHeight)}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={bodyStyle}>
          {content}
        </View>
      )}
      {onRemove && (
        <Touchable
          accessibilityLabel={t('components.remove', { label })}
          hitSlop={getHitSlop(REMOVE_BUTTON_WIDTH)}
          onPress={() => onRemove()}
          style={styles.removeButton}
        >
          <Icon icon={X} size={ICON_SIZE} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.chip,
  },
  add: { backgroundColor: 'transparent', borderColor: colors.outline, borderStyle: 'dashed' },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  body: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  removableBody: { paddingRight: 0 },
  label: { flexShrink: 1 },
  removeButton: { width: REMOVE_BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
