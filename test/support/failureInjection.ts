/** Wraps an object with async methods, such as a FileSystem or a SqlDriver. Each call is one step. */
export type InjectFailures = <Target extends object>(target: Target) => Target;

interface Scenario {
  /** Only the steps of this function are counted and can fail. */
  runOperation: () => Promise<unknown>;
  /** `hasSucceeded` is also true when the operation tolerated the failure. */
  verifyState: (outcome: { hasSucceeded: boolean }) => Promise<void>;
}

/**
 * Runs a new scenario for each step of its operation, and rejects that step instead of executing
 * it. The last run has no failure and must succeed. Returns a description of each failed step.
 */
export async function failEachStep(
  setUpScenario: (injectFailures: InjectFailures) => Promise<Scenario>,
) {
  const failedSteps: string[] = [];
  for (;;) {
    const failedStep = await runScenario(setUpScenario, failedSteps.length);
    if (failedStep === undefined) return failedSteps;
    failedSteps.push(failedStep);
  }
}

async function runScenario(
  setUpScenario: Parameters<typeof failEachStep>[0],
  failingStepIndex: number,
) {
  const steps: string[] = [];
  let isRunning = false;

  const { runOperation, verifyState } = await setUpScenario((target) =>
    interceptCalls(target, (description) => {
      if (!isRunning) return;
      steps.push(description);
      if (steps.length - 1 === failingStepIndex)
        throw new Error(`Injected failure in ${description}.`);
    }),
  );

  isRunning = true;
  const [result] = await Promise.allSettled([runOperation()]);
  isRunning = false;

  const failedStep = steps[failingStepIndex];
  if (failedStep === undefined && result.status === 'rejected') throw result.reason;
  try {
    await verifyState({ hasSucceeded: result.status === 'fulfilled' });
  } catch (error) {
    throw new Error(`Invalid state after failing ${failedStep ?? 'no step'}: ${String(error)}`);
  }
  return failedStep;
}

function interceptCalls<Target extends object>(
  target: Target,
  beforeCall: (description: string) => void,
) {
  return new Proxy(target, {
    get: (_target, property) => {
      const value = Reflect.get(target, property);
      if (typeof value !== 'function') return value;
      return async (...parameters: unknown[]) => {
        beforeCall(`${String(property)}(${String(parameters[0]).slice(0, 100)})`);
        return value.apply(target, parameters);
      };
    },
  });
}
