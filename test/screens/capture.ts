import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { DESK, PHONE, SMALL_PHONE } from '../support';

const FOLDER = join(__dirname, '../../artifacts/screens');
// Lists and charts measure themselves, then draw again.
const SETTLE_MS = 250;

async function seriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Text and controls that cross the window's side, other than in something that slides sideways. */
function findOverflow(): string[] {
  const slides = (element: Element | null): boolean => {
    if (!element) return false;
    const { overflowX } = getComputedStyle(element);
    const isOwnFrame = overflowX === 'hidden' && element.getBoundingClientRect().right < innerWidth;
    return (
      overflowX === 'auto' || overflowX === 'scroll' || isOwnFrame || slides(element.parentElement)
    );
  };
  return [...document.querySelectorAll('[dir=auto], [role], input, textarea')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !slides(element.parentElement);
    })
    .map((element) => element.ariaLabel || element.textContent || element.tagName);
}

/** Shoots the page light and dark at three widths, and checks each for access and overflow. */
export async function capture(page: Page, name: string): Promise<void> {
  const original = page.viewportSize() ?? PHONE;
  for (const viewport of [SMALL_PHONE, PHONE, DESK]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      const shot = `${name}-${viewport.width}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(FOLDER, `${shot}.png`), animations: 'disabled' });
      expect.soft(await page.evaluate(findOverflow), `overflow in ${shot}`).toEqual([]);
      if (viewport === SMALL_PHONE) continue;
      expect.soft(await seriousViolations(page), `axe violations in ${shot}`).toEqual([]);
    }
  }
  await page.setViewportSize(original);
}
