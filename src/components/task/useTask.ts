import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ReportProgress } from '@/core/progress';
import { useServices } from '@/services/useServices';

const RENDER_INTERVAL_MS = 100;

class TaskCancelledError extends Error {}

export interface Task<Variables> {
  /** Ignored while the task is running. */
  startTask: (variables: Variables) => void;
  cancelTask: () => void;
  isRunning: boolean;
  progress: number;
}

interface TaskCallbacks<Result> {
  onSuccess: (result: Result) => void;
  /** Not called for a cancellation. */
  onError: (error: Error) => void;
}

/**
 * Runs a long, cancellable operation with the screen kept on. Unmounting cancels it. As a mutation,
 * it refreshes every query when it succeeds.
 */
export function useTask<Result, Variables = void>(
  runTask: (variables: Variables, reportProgress: ReportProgress) => Promise<Result>,
  { onSuccess, onError }: TaskCallbacks<Result>,
): Task<Variables> {
  const { keepAwake } = useServices();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  const mutation = useMutation({
    mutationFn: ({ variables, signal }: { variables: Variables; signal: AbortSignal }) =>
      keepAwake.runTask(async () => {
        const reportProgress = createProgressReporter(signal, setProgress);
        // Renders the busy state before `runTask` occupies the JavaScript thread.
        await reportProgress(0);
        return runTask(variables, reportProgress);
      }),
    onSuccess: (result) => onSuccess(result),
    onError: (error) => {
      if (!(error instanceof TaskCancelledError)) onError(error);
    },
    onSettled: () => {
      controllerRef.current = null;
    },
    // The variables and the result can hold a whole file.
    gcTime: 0,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    startTask: (variables) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setProgress(0);
      mutation.mutate({ variables, signal: controllerRef.current.signal });
    },
    cancelTask: () => controllerRef.current?.abort(),
    isRunning: mutation.isPending,
    progress,
  };
}

function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): ReportProgress {
  let nextRenderTime = 0;
  return async (progress) => {
    if (Date.now() >= nextRenderTime) {
      onProgress(progress);
      // Rendering and touch events wait for a macrotask; a resolved promise would not admit them.
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextRenderTime = Date.now() + RENDER_INTERVAL_MS;
    }
    if (signal.aborted) throw new TaskCancelledError('The task was cancelled.');
  };
}
