import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { DiscardDialog } from '@/components/overlay/DiscardDialog';
import { FullScreenOverlay } from '@/components/overlay/FullScreenOverlay';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useSettings } from '@/stores/settingsStore';
import type { LocationFix, Position } from '@/types/position';

import { ManualPositionBody } from './ManualPositionBody';
import { createManualValues, hasUnsavedInput, readPosition } from './manualPositionForm';

interface ManualPositionOverlayProps extends OverlayProps {
  initialPosition: Position | null;
  /** Where the map starts when `initialPosition` is null. */
  initialCenter?: Position | null;
  onSubmit: (position: Position) => void;
  /** Adds "Use my current position" while there is a fix. */
  onSelectFix?: (fix: LocationFix) => void;
}

export function ManualPositionOverlay(props: ManualPositionOverlayProps): ReactNode {
  // Unmounting resets the form for the next opening.
  return props.visible ? <ManualPositionEditor {...props} /> : null;
}

function ManualPositionEditor({
  initialPosition,
  initialCenter,
  onSubmit,
  onSelectFix,
  onClose,
}: ManualPositionOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { coordFormat } = useSettings();
  const [initialValues] = useState(() => createManualValues(initialPosition, coordFormat));
  // One field, because a paste, a map tap or a format change replaces all values together.
  const { control } = useForm({ defaultValues: { coordinates: initialValues } });
  const { value: values, onChange } = useController({ control, name: 'coordinates' }).field;
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const position = readPosition(values);

  function requestClose(): void {
    if (hasUnsavedInput(values, initialValues.exactPosition)) setIsDiscardVisible(true);
    else onClose();
  }

  return (
    <>
      <FullScreenOverlay visible onClose={requestClose}>
        <Screen>
          <ScreenHeader title={t('position.title')} onClose={requestClose} />
          <ManualPositionBody
            values={values}
            onChange={onChange}
            initialCenter={initialPosition ? null : initialCenter}
            onSelectFix={onSelectFix}
          />
          <BottomBar>
            <Button
              label={t('position.manual.submit')}
              disabled={position === null}
              onPress={() => position && onSubmit({ lat: position.lat, lon: position.lon })}
            />
          </BottomBar>
        </Screen>
      </FullScreenOverlay>
      <DiscardDialog
        visible={isDiscardVisible}
        title={t('position.manual.discardTitle')}
        onDiscard={onClose}
        onClose={() => setIsDiscardVisible(false)}
      />
    </>
  );
}
