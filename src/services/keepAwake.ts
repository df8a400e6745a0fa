export interface KeepAwake {
  /** Keeps the screen on until `task` ends. */
  runTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
}
