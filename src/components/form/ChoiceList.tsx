import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';

import type { IconComponent } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { Touchable } from '../Touchable';

interface ChoiceListProps<Value> {
  label: string;
  choices: readonly { value: Value; icon: IconComponent; title: string; description: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A radio group whose choices need a sentence of explanation. */
export function ChoiceList<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <>
      <SectionLabel title={label} />
      <View role="radiogroup" accessibilityLabel={label}>
        <ListGroup>
          {choices.map((choice) => (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={choice.value === value}
              onPress={() => onChange(choice.value)}
            >
              <ListRow
                icon={choice.icon}
                title={choice.title}
                subtitle={choice.description}
                accessory={
                  <View style={[styles.radio, choice.value === value && styles.checkedRadio]} />
                }
              />
            </Touchable>
          ))}
        </ListGroup>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  radio: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, borderColor: colors.outline },
  checkedRadio: { borderWidth: 7, borderColor: colors.primary },
}));
