import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { findLayoutFaults, scaleText } from './layoutChecks';

/** Every pair of size, theme and text scale occurs once. */
const VARIANTS = [
  { width: 320, height: 568, colorScheme: 'light', textScale: 1.3 },
  { width: 320, height: 568, colorScheme: 'dark', textScale: 1 },
  { width: 412, height: 915, colorScheme: 'dark', textScale: 1.3 },
  { width: 412, height: 915, colorScheme: 'light', textScale: 1 },
];
const ANIMATION_MS = 350;

/** Saves the screen, scrolled to the locator `subject`, in every variant, failing the test at its end on any fault. */
export async function captureScreen(subject, language, name) {
  const page = subject.page();
  for (const { width, height, colorScheme, textScale } of VARIANTS) {
    const label = `${language}/${name}-${width}-${colorScheme}`;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MS);
    await page.evaluate(scaleText, textScale);
    if (textScale === 1) {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .exclude('[data-testid=map]')
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          `axe on ${label}`,
        )
        .toEqual([]);
    } else {
      await page.waitForTimeout(ANIMATION_MS);
    }
    await subject.scrollIntoViewIfNeeded();
    await page.screenshot({ path: `screenshots/${label}.png` });
    expect.soft(await page.evaluate(findLayoutFaults), `layout of ${label}`).toEqual([]);
    await page.evaluate(scaleText, 1);
  }
}
