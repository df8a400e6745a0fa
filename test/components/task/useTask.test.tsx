import { screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { TaskProgress } from '@/components/task/TaskProgress';
import { useTask } from '@/components/task/useTask';
import type { ReportProgress } from '@/core/progress';
import { advanceTime, renderInApp } from '@test/support/renderApp';

const STEP_MS = 10_000;

async function startTwoStepTask() {
  const callbacks = { onSuccess: jest.fn(), onError: jest.fn() };
  const runTask = jest.fn(async (_variables: void, reportProgress: ReportProgress) => {
    for (const progress of [0.5, 1]) {
      await new Promise((resolve) => setTimeout(resolve, STEP_MS));
      await reportProgress(progress);
    }
  });

  function TaskScreen() {
    const task = useTask(runTask, callbacks);
    return (
      <>
        <Button label="Start" onPress={() => task.startTask()} />
        {task.isRunning && <TaskProgress task={task} title="Working" />}
      </>
    );
  }

  const app = await renderInApp(<TaskScreen />);
  await app.user.press(screen.getByRole('button', { name: 'Start' }));
  await screen.findByRole('progressbar');
  return { ...app, ...callbacks, runTask };
}

test('shows the reported progress', async () => {
  await startTwoStepTask();
  await advanceTime(1.5 * STEP_MS);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('ignores a second start', async () => {
  const { user, runTask } = await startTwoStepTask();
  await user.press(screen.getByRole('button', { name: 'Start' }));
  await advanceTime(3 * STEP_MS);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('reports neither success nor an error after Cancel', async () => {
  const { user, onSuccess, onError } = await startTwoStepTask();
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime(3 * STEP_MS);
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(onSuccess).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('cancels when the screen unmounts', async () => {
  const { view, onSuccess } = await startTwoStepTask();
  view.unmount();
  await advanceTime(3 * STEP_MS);
  expect(onSuccess).not.toHaveBeenCalled();
});
