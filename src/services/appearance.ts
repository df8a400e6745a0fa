import type { Settings } from '@/types/settings';

export interface Appearance {
  /** Applies `theme` to the views that the system draws, such as the keyboard and pickers. */
  setNativeTheme: (theme: Settings['theme']) => void;
}
