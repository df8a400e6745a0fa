import type { ReactNode } from 'react';

import { createThemedStyles } from '@/core/theme/createThemedStyles';

import type { IconComponent } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconComponent;
}

/** The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  icon,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      pressedStyle={styles.pressed}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        accessory={<SwitchIndicator isOn={value} />}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { backgroundColor: colors.pressed },
}));
