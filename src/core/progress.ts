/**
 * A long task awaits this between its steps, with `progress` from 0 to 1. The call lets the screen
 * render, and rejects after the user has cancelled the task.
 */
export type ReportProgress = (progress: number) => Promise<void>;

/** Maps the progress of one phase to the range from `start` to `end` of the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (progress) => reportProgress(start + progress * (end - start));
}

/** A pure computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type Steps<Result> = Generator<number, Result, void>;

export function runStepsSync<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runSteps<Result>(
  steps: Steps<Result>,
  reportProgress: ReportProgress,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = steps.next();
  }
  return step.value;
}
