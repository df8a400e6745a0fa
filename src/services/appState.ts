/** Shaped for `useSyncExternalStore`. */
export interface AppState {
  isForeground: () => boolean;
  subscribe: (onChange: () => void) => () => void;
}
