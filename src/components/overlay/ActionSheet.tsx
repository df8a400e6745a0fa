import type { ReactNode } from 'react';

import type { ButtonAction } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';
import type { OverlayProps } from './Portal';

export interface SheetAction extends ButtonAction {
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends OverlayProps {
  title: ReactNode;
  subtitle?: ReactNode;
  actions: readonly SheetAction[];
}

/** A menu of rows. Pressing one calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, onClose, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet {...sheetProps} onClose={onClose}>
      <ListGroup>
        {actions.map(({ label, description, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            subtitle={description}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
