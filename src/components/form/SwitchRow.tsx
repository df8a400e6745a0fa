import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { brandColors } from '@/core/theme/colors';
import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useTheme } from '@/core/theme/ThemeProvider';

import type { IconComponent } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconComponent;
  disabled?: boolean;
}

/** The whole row is the control; the platform's switch only displays `value`. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  icon,
  disabled,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      pressedStyle={styles.pressed}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        disabled={disabled}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ false: colors.outlineVariant, true: colors.primary }}
              ios_backgroundColor={colors.outlineVariant}
              thumbColor={brandColors.white}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { backgroundColor: colors.pressed },
  indicator: { pointerEvents: 'none' },
}));
