import { SCENE_GROUPS } from './scenes/sceneGroups';
import { test } from './support/previewTest';

const TIMEOUT_PER_SCENE_MS = 30_000;

test.describe.configure({ mode: 'parallel' });

for (const [groupName, scenes] of Object.entries(SCENE_GROUPS)) {
  test(`the ${groupName} scenes appear without an error or an external request`, async ({
    playScene,
  }) => {
    test.setTimeout(scenes.length * TIMEOUT_PER_SCENE_MS);
    for (const scene of scenes) await test.step(scene.name, () => playScene(scene));
  });
}
