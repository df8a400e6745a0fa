export interface Haptics {
  playSuccess: () => void;
  playImpact: () => void;
}
