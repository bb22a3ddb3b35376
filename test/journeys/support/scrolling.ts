import { expect, type Locator, type Page } from '@playwright/test';

/** Returns the scrollable element at the centre of the screen. */
export function findList(page: Page) {
  return page.evaluateHandle(() => {
    const list = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!list) throw new Error('No scrollable element is at the centre of the viewport');
    return list;
  });
}

export async function setScrollOffset(page: Page, offset: number): Promise<void> {
  const list = await findList(page);
  await list.evaluate((element, scrollTop) => (element.scrollTop = scrollTop), offset);
}

/** Scrolls in steps until a virtualised list renders `target`. Returns the offset that shows it. */
export async function scrollDownTo(target: Locator, pixelsPerStep: number): Promise<number> {
  const list = await findList(target.page());
  await expect(async () => {
    await list.evaluate((element, pixels) => (element.scrollTop += pixels), pixelsPerStep);
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await target.scrollIntoViewIfNeeded();
  return list.evaluate((element) => element.scrollTop);
}
