import type { Page } from '@playwright/test';
import type { RunOnly } from 'axe-core';

declare const axe: typeof import('axe-core');

export const WCAG_RULES: RunOnly = {
  type: 'tag',
  values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
};
export const CONTRAST_RULES: RunOnly = { type: 'rule', values: ['color-contrast'] };

/** Apple's minimum, which a seventh of a 320 pt calendar still meets. */
const MIN_TARGET_SIZE = 44;

/** Runs axe-core, and returns one line for each element that violates one of `rules`. */
export async function findViolations(page: Page, rules: RunOnly): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({
      runOnly,
      resultTypes: ['violations'],
      selectors: false,
      // A phone's screen reader scrolls a scroll view without keyboard focus.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`.replace(
          /\s+/g,
          ' ',
        ),
      ),
    );
  }, rules);
}

/** Returns one line for each small touch target, and each text that is cut off with no ellipsis. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const listVisibleElements = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );

    function isTooSmall(target: HTMLElement) {
      return Math.min(target.offsetWidth, target.offsetHeight) < minTargetSize;
    }

    function isClipped(text: HTMLElement) {
      const { left, right } = text.getBoundingClientRect();
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, position } = getComputedStyle(parent);
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        const bounds = parent.getBoundingClientRect();
        if (overflowX === 'hidden') return left < bounds.left - 1 || right > bounds.right + 1;
        // A map marker may lie beyond the edge of its map.
        if (position === 'absolute') return false;
      }
      return false;
    }

    const targets = listVisibleElements(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    );
    return [
      ...targets
        .filter(isTooSmall)
        .map(
          ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
            `touch target "${ariaLabel ?? innerText}" is ${offsetWidth} x ${offsetHeight} pt`,
        ),
      ...listVisibleElements('[dir=auto]')
        .filter(isClipped)
        .map(({ innerText }) => `text "${innerText}" is clipped at ${innerWidth} pt`),
    ];
  }, MIN_TARGET_SIZE);
}
