import { useUpdateSettings } from '@/stores/settingsStore';
import type { Settings } from '@/types/settings';

import { useSaveFeedback } from './useSaveFeedback';

/** Applies `changes`, and shows a message when they could not be stored. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useUpdateSettings();
  const { showSaveError } = useSaveFeedback();
  return (changes) => void updateSettings(changes).catch(showSaveError);
}
