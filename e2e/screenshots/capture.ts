/**
 * Captures each scene into `screenshots/`, and checks its accessibility. `--grep` selects scenes by
 * `domain/screen/scene`, and `VARIANTS` selects images by a pattern, as in `320-light|390-dark`.
 */

import { expect, type Page, type ViewportSize } from '@playwright/test';

import type { ColorScheme } from '@/lib/theme';

import {
  CONTRAST_RULES,
  findLayoutFaults,
  findViolations,
  WCAG_RULES,
} from './harness/accessibility';
import { listScenes } from './harness/catalog';
import { test } from './harness/fixtures';
import { openScene } from './harness/open-scene';
import type { Scene } from './harness/scene';
import { waitForStableDom } from './harness/stable-dom';
import { fitViewport, measureHiddenHeight, scrollToEdge, VIEWPORTS } from './harness/viewport';

const OUTPUT_DIRECTORY = 'screenshots';
const VARIANT_PATTERN = new RegExp(process.env.VARIANTS ?? '');
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

const listColorSchemes = ({ width }: ViewportSize) =>
  COLOR_SCHEMES.filter((colorScheme) => VARIANT_PATTERN.test(`${width}-${colorScheme}`));

/** Saves the screen, and also its end when the viewport could not grow to fit it. */
async function saveImages(page: Page, name: string) {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  if (!name.endsWith('320-light') || (await measureHiddenHeight(page)) === 0) return;
  await scrollToEdge(page, 'end');
  // A virtualized list grows as it measures its last rows.
  await scrollToEdge(page, 'end');
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-end.png` });
  await scrollToEdge(page, 'start');
}

/** Returns the scene's accessibility findings. */
async function captureVariants(page: Page, scene: Scene): Promise<string[]> {
  const findings: string[] = [];
  const checkedSchemes = new Set<ColorScheme>();

  for (const viewport of Object.values(VIEWPORTS)) {
    const colorSchemes = listColorSchemes(viewport);
    if (colorSchemes.length === 0) continue;
    await fitViewport(page, viewport, scene.maxHeight);
    findings.push(...(await findLayoutFaults(page)));

    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDom(page);
      await saveImages(page, `${scene.id}.${viewport.width}-${colorScheme}`);
      if (checkedSchemes.has(colorScheme)) continue;
      // Only the contrast differs between the color schemes.
      const rules = checkedSchemes.size === 0 ? WCAG_RULES : CONTRAST_RULES;
      findings.push(...(await findViolations(page, rules)));
      checkedSchemes.add(colorScheme);
    }
  }
  return [...new Set(findings)];
}

for (const scene of listScenes()) {
  test(scene.id, async ({ scenePage }) => {
    await scenePage.setViewportSize(VIEWPORTS.smallPhone);
    await openScene(scenePage, scene);
    expect(await captureVariants(scenePage, scene)).toEqual([]);
  });
}
