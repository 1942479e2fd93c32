import type { Page, ViewportSize } from '@playwright/test';
import { PHONE, SMALL_PHONE, TABLET } from '../../dev/harness/browser';

/** Puts the page in a state, calls `look` if the state applies to it, and undoes all but the viewport. */
type Condition = (page: Page, look: () => Promise<void>) => Promise<void>;

/** The largest of the ordinary text sizes in iOS, and a little more than Android's. */
const FONT_SCALE = 1.35;
/** A browser reports no font scale, so only a narrow phone takes the layouts that large text calls for. */
const NARROW_PHONE = { width: 356, height: 780 };
const KEYBOARD_HEIGHT = 336;

/** Scales the app's words and fields. On a phone, icons, pictures and the tab bar keep their size. */
function largeTextStyles(scale: number): string {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const scaled = rules
    .filter((rule) => rule instanceof CSSStyleRule)
    .flatMap(({ selectorText, style }) =>
      ['font-size', 'line-height']
        .filter((name) => style.getPropertyValue(name).endsWith('px'))
        .map(
          (name) =>
            `.words:is(${selectorText}) { ${name}: calc(${style.getPropertyValue(name)} * ${scale}) }`,
        ),
    );
  return [
    ...scaled,
    `input, textarea { font-size: ${scale}rem !important; line-height: 1.5 !important }`,
  ].join('\n');
}

const sized =
  (viewport: ViewportSize): Condition =>
  async (page, look) => {
    await page.setViewportSize(viewport);
    await look();
  };

const largeText: Condition = async (page, look) => {
  const style = await page.addStyleTag({ content: await page.evaluate(largeTextStyles, FONT_SCALE) });
  await sized(NARROW_PHONE)(page, look);
  await style.evaluate((tag: Element) => tag.remove());
};

const keyboardOpen: Condition = async (page, look) => {
  const topLayer = page.locator('body, [role=dialog]').last();
  const field = topLayer.locator(':is(input, textarea):read-write:visible').last();
  if ((await field.count()) === 0) return;
  await page.setViewportSize({ ...PHONE, height: PHONE.height - KEYBOARD_HEIGHT });
  await field.focus();
  await field.scrollIntoViewIfNeeded();
  await look();
};

export const CONDITIONS = {
  small: sized(SMALL_PHONE),
  tablet: sized(TABLET),
  large: largeText,
  keyboard: keyboardOpen,
};
