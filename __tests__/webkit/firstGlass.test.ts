import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { By } from 'selenium-webdriver';
import { openBar, PASSWORD } from '../../dev/harness';
import { openDoors } from '../../dev/harness/service';
import { serveRelease } from '../../dev/harness/site';
import buildWeb from '../../dev/harness/webBuild';
import { bottleLink } from '../../domain/catalogue/links';
import { openOrders } from '../../domain/orders/queries';
import { DOUBLE_TAP } from '../../src/components/common/useSingleTap';
import { inWebKit } from './webkit';

beforeAll(buildWeb, 600_000);

test('first glass: in WebKit, from a bottle through sign-up by e-mail, passcode and seat', async () => {
  const bar = await openBar({ settings: { seats: ['Counter 1', 'Counter 2'] } });
  const [{ sake }, passcode, site] = await Promise.all([bar.addSake(), openDoors(bar), serveRelease(bar)]);

  await inWebKit(async (browser) => {
    /** Screens beneath the top one stay in the page, hidden. */
    async function shown(path: string) {
      const look = async () => {
        for (const element of (await browser.findElements(By.xpath(path))).reverse())
          if (await element.isDisplayed().catch(() => false)) return element;
      };
      return (await browser.wait(look, 30_000, `Nothing shows at ${path}`))!;
    }
    async function tap(label: string) {
      const path = `//*[@role="button" or @role="radio"][not(@aria-disabled="true")][contains(., "${label}")]`;
      await shown(path);
      await browser.sleep(DOUBLE_TAP.ms);
      await (await shown(path)).click();
    }
    async function answer(answers: Record<string, string>) {
      for (const [label, text] of Object.entries(answers))
        await (await browser.wait(
          async () => (await browser.findElements(By.css(`input[aria-label="${label}"]`)))[0],
          30_000,
        ))!.sendKeys(text);
    }

    try {
      await browser.get(bottleLink(site.url, sake.qrToken));
      await tap('Add to cart');
      await tap('Order now');
      await answer({ 'Display name': 'Aoi' });
      await tap('Next');
      await answer({ Year: '1990', Month: '4', Day: '23' });
      await tap('Next');
      await answer({ 'E-mail address': `${randomUUID()}@mokkiri.test`, Password: PASSWORD });
      await tap('Create my account');
      await answer({ Passcode: passcode });
      await tap('Check in');
      await tap('Counter 2');
      await tap('This is my seat');
      await tap('Place order');
      await shown('//*[text()="Order 1"]');

      // The Menu is drawn ahead while hidden, and must still have measured its rows.
      await bar.addSake({ nameEn: 'Second' });
      await browser.get(site.url);
      const adding = By.xpath('//*[starts-with(@aria-label, "Add ")]');
      await browser.wait(async () => (await browser.findElements(adding)).length === 2, 30_000);
      await (await shown('//*[@role="tab"][contains(., "Menu")]')).click();
      await shown('//*[starts-with(@aria-label, "Add Second")]');
      const [upper, lower] = await Promise.all(
        (await browser.findElements(adding)).map((button) => button.getRect()),
      );
      expect(Math.abs(lower!.y - upper!.y)).toBeGreaterThan(80);
      expect(Math.abs(lower!.y - upper!.y)).toBeLessThan(160);
    } finally {
      writeFileSync('.cache/webkit.png', await browser.takeScreenshot(), 'base64');
    }
    expect(await bar.db.list(openOrders({ open: true }))).toMatchObject([
      { guestName: 'Aoi', seat: 'Counter 2', totalJpy: 880 },
    ]);
  }).finally(() => {
    site.close();
    return bar.close();
  });
});
