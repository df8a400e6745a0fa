import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';

interface PickerChipProps {
  label: string;
  isSet: boolean;
  scientific?: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

/** A filter chip that opens a picker, and can be removed while it is set. */
export function PickerChip({
  label,
  isSet,
  scientific,
  onOpen,
  onRemove,
}: PickerChipProps): ReactNode {
  return (
    <Chip
      variant="dropdown"
      label={label}
      scientific={scientific}
      selected={isSet}
      onPress={onOpen}
      onRemove={isSet ? onRemove : undefined}
    />
  );
}
