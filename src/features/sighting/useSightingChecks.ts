import { useState } from 'react';

import type { Position } from '@/types/position';
import type { SightingInput } from '@/types/sighting';

import {
  convertToSightingInput,
  getSightingError,
  needsPositionConfirmation,
  type SightingError,
  type SightingFormValue,
} from './sightingForm';
import type { WereYouHereDialogProps } from './WereYouHereDialog';

interface SightingChecksOptions {
  value: SightingFormValue;
  onChange: (value: SightingFormValue) => void;
  previousPosition?: Position | null;
  /** `input.note` is null. */
  onPassed: (input: SightingInput) => void;
  /** Called for each run that ends with an error, which the caller scrolls into view. */
  onFailed?: () => void;
}

interface SightingChecks {
  /** Calls `onPassed` at once, after "Were you here?" is answered, or not at all. */
  runChecks: () => void;
  /** For SightingFields. Null until the first run, and again once the cause is fixed. */
  error: SightingError | null;
  dialogProps: WereYouHereDialogProps;
}

export function useSightingChecks({
  value,
  onChange,
  previousPosition = null,
  onPassed,
  onFailed,
}: SightingChecksOptions): SightingChecks {
  const [hasFailed, setHasFailed] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function submitValue(checkedValue: SightingFormValue): void {
    const input = convertToSightingInput(checkedValue);
    if (input) onPassed(input);
  }

  function runChecks(): void {
    const hasError = getSightingError(value) !== null;
    setHasFailed(hasError);
    if (hasError) onFailed?.();
    else if (needsPositionConfirmation(value)) setIsDialogVisible(true);
    else submitValue(value);
  }

  function handleAnswer(answeredValue: SightingFormValue): void {
    setIsDialogVisible(false);
    // The form keeps the answer in case the save fails.
    if (answeredValue !== value) onChange(answeredValue);
    submitValue(answeredValue);
  }

  return {
    runChecks,
    error: hasFailed ? getSightingError(value) : null,
    dialogProps: {
      visible: isDialogVisible,
      value,
      previousPosition,
      onAnswer: handleAnswer,
      onClose: () => setIsDialogVisible(false),
    },
  };
}
