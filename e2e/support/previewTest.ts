import { test as base, expect } from '@playwright/test';

import { startPreviewServer } from './previewServer';
import { createScenePlayer, type ScenePlayer } from '../scenes/scenePlayer';

/** Data URLs have no origin and make no request. A blob URL has the origin of its page. */
function isExternalUrl(url: string, previewUrl: string) {
  const { protocol, origin } = new URL(url);
  return protocol !== 'data:' && origin !== previewUrl;
}

/** An uncaught error, or a request outside the preview's origin, fails the test. */
export const test = base.extend<Pick<ScenePlayer, 'playScene'>>({
  playScene: async ({ browser }, provideFixture) => {
    const { url: previewUrl, stopServer } = await startPreviewServer();
    const { context, playScene } = await createScenePlayer(browser, {
      previewUrl,
      device: 'phone',
      language: 'en',
    });
    const pageErrors: Error[] = [];
    const requestUrls: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    context.on('request', (request) => requestUrls.push(request.url()));

    await provideFixture(playScene);

    await context.close();
    stopServer();
    expect(pageErrors).toEqual([]);
    expect(requestUrls.filter((url) => isExternalUrl(url, previewUrl))).toEqual([]);
  },
});
