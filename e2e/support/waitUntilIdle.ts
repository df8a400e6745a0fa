import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

const POLL_INTERVAL_MS = 150;
/** A running timer or a spinner never becomes idle. */
const MAX_POLL_COUNT = 20;

/** Runs in the browser. Returns null while the frame is loading data, an image or a map. */
function readFrameMarkup(): string | null {
  const isLoading =
    document.readyState !== 'complete' ||
    document.querySelector('[role=progressbar], .leaflet-tile:not(.leaflet-tile-loaded)') !==
      null ||
    Array.from(document.images).some((image) => !image.complete && image.checkVisibility());
  return isLoading ? null : document.body.innerHTML;
}

/** Waits until no frame is loading and the markup is the same in two consecutive polls. */
export async function waitUntilIdle(page: Page): Promise<void> {
  let previousMarkup = '';
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex++) {
    // A map's frame can be detached during the call.
    const frameMarkups = await Promise.all(
      page.frames().map((frame) => frame.evaluate(readFrameMarkup).catch(() => null)),
    );
    const markup = frameMarkups.join();
    if (!frameMarkups.includes(null) && markup === previousMarkup) return;
    previousMarkup = markup;
    await setTimeout(POLL_INTERVAL_MS);
  }
}
