import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from '../AppText';
import { getHitSlop, Touchable } from '../Touchable';
import type { SelectionProps } from './selection';

const TRACK_PADDING = 3;
const HIT_SLOP = { top: getHitSlop(sizes.chip), bottom: getHitSlop(sizes.chip) };

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  accessibilityLabel: string;
  /** As wide as its labels instead of its parent. */
  compact?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  compact = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, compact && styles.compact]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              !compact && styles.growingSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant={isSelected ? 'label' : 'secondary'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: TRACK_PADDING,
    backgroundColor: colors.surfaceVariant,
    borderRadius: radius.control,
  },
  compact: { alignSelf: 'flex-start' },
  segment: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control - TRACK_PADDING,
  },
  // Unlike CSS, Yoga stretches a content-sized parent to the available width when a child can grow.
  growingSegment: { flexGrow: 1 },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
}));
