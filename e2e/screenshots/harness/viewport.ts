import type { Page, ViewportSize } from '@playwright/test';

import { waitForStableDom } from './stable-dom';

const DEFAULT_MAX_HEIGHT = 2000;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

/** Returns the height that the screen's scroll views hide. A sheet is captured as it opens. */
export function measureHiddenHeight(page: Page) {
  return page.evaluate(() => {
    if (document.querySelector('[role=dialog]')) return 0;
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter((element) => element.scrollHeight > element.clientHeight)
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

async function resizeViewport(page: Page, size: ViewportSize) {
  await page.setViewportSize(size);
  await waitForStableDom(page);
}

/** Sets the viewport to `size`, then adds height until the content fits or `maxHeight` is reached. */
export async function fitViewport(page: Page, size: ViewportSize, maxHeight = DEFAULT_MAX_HEIGHT) {
  await resizeViewport(page, size);
  const height = Math.min(size.height + (await measureHiddenHeight(page)), maxHeight);
  if (height > size.height) await resizeViewport(page, { ...size, height });
}

export async function scrollToEdge(page: Page, edge: 'start' | 'end') {
  await page.evaluate((isEnd) => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY !== 'auto') continue;
      element.scrollTop = isEnd ? element.scrollHeight : 0;
    }
  }, edge === 'end');
  await waitForStableDom(page);
}
