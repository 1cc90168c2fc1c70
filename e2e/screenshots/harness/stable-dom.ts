import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves once the DOM has not changed for `frameCount` frames. */
export function waitForStableDom(page: Page, frameCount = STABLE_FRAME_COUNT) {
  return page.evaluate(async (requiredCount) => {
    let stableCount = 0;
    const observer = new MutationObserver(() => (stableCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (stableCount++ < requiredCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, frameCount);
}
