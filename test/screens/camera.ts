import type { Page } from '@playwright/test';
import type { View } from './views';

/** Lists that load as they scroll have no end. */
const TALLEST = 2400;

/** Waits until nothing has been drawn for a few frames, and the fonts and pictures are in. */
const settle = (page: Page) =>
  page.evaluate(async () => {
    let quietFrames = 0;
    const watcher = new MutationObserver(() => (quietFrames = 0));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    while (quietFrames++ < 3) await new Promise(requestAnimationFrame);
    watcher.disconnect();
    const pictures = [...document.images].filter((picture) => picture.checkVisibility());
    for (const picture of pictures) picture.loading = 'eager';
    await Promise.allSettled([document.fonts.ready, ...pictures.map((picture) => picture.decode())]);
  });

/** How much of the top sheet, or else of the screen, is scrolled out of sight. */
const hiddenHeight = (page: Page) =>
  page.evaluate(() => {
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const scrollers = [...front.querySelectorAll('div:not([aria-hidden=true] *)')].filter(
      (box) => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === 'auto',
    );
    for (const box of scrollers) box.scrollTop = 0;
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });

/** A browser has no setting for a phone's larger type, so this scales the text styles themselves. */
const scaleType = (page: Page, factor: number) =>
  page.evaluate((by) => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px')) style[property] = `${parseFloat(style[property]) * by}px`;
      }
    }
  }, factor);

export async function frame(page: Page, { width, height, dark }: View) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
  await settle(page);
}

/** Photographs what is open, in a window grown tall enough to show all of it. */
export async function photograph(page: Page, view: View, path: string) {
  if (view.typeScale) await scaleType(page, view.typeScale);
  await settle(page);
  let { height } = view;
  for (let hidden; height < TALLEST && (hidden = await hiddenHeight(page)) > 0;) {
    height = Math.min(TALLEST, height + hidden);
    await frame(page, { ...view, height });
  }
  await page.screenshot({ path });
  if (view.typeScale) await scaleType(page, 1 / view.typeScale);
}
