import { readdirSync, readFileSync, renameSync, utimesSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { newPhone } from '../../../dev/harness/browser';
import type { Member } from '../../../dev/harness';
import { serveRelease } from '../../../dev/harness/site';
import { test as base, expect } from '../../support/fixtures';
import { button, field, heading, shown } from '../../support/locators';
import { guestAt } from '../steps/orders';

type Site = Awaited<ReturnType<typeof serveRelease>>;
type Visit = (member: Member | null, path: string, options?: Parameters<typeof newPhone>[3]) => Promise<Page>;

/** These tests meet the site function itself, with its service worker. */
const test = base.extend<{ site: Site; visit: Visit }>({
  async site({ bar }, use) {
    const site = await serveRelease(bar);
    await use(site);
    site.close();
  },
  async visit({ browser, site }, use) {
    const pages: Page[] = [];
    await use(async (member, path, options) => {
      const page = await newPhone(browser, site.url, member, { serviceWorkers: 'allow', ...options });
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

const SAKE = 'Yukiakari Nama';
const tagOf = (page: Page, name: string) =>
  page.locator(`meta[property="og:${name}"]`).getAttribute('content');

/** As Google deploys it: every script has a new name of the same length, and every file the same date. */
function redeploy({ folder }: Site) {
  const scripts = `${folder}/_expo/static/js/web`;
  const renamed = (text: string) => text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-next$1');
  for (const file of [`${folder}/index.html`, ...readdirSync(scripts).map((name) => `${scripts}/${name}`)]) {
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
    utimesSync(file, new Date('1980'), new Date('1980'));
    renameSync(file, renamed(file));
  }
}

test('a bottle’s link is read with no script, in the reader’s language, and its words stay words', async ({
  bar,
  site,
  visit,
}) => {
  const nameEn = '<b>"Snow" $& Light</b>';
  const { sake } = await bar.addSake({
    nameJa: '雪灯',
    nameEn,
    notesEn: 'Pear </title><i>and</i> rice.',
    notesJa: '梨と米の香り。',
    brewery: { historyEn: 'Brewing since 1830.' },
    items: [{}, { servingMl: 180, priceJpy: 1500, stockServings: 0 }],
  });
  const english = await visit(null, `/s/${sake.qrToken}`, { javaScriptEnabled: false });
  await expect(heading(english, nameEn)).toBeVisible();
  for (const words of [
    sake.notesEn,
    'Brewing since 1830.',
    '¥880',
    '¥1,650',
    'Sold out',
    '酒亭 もっきり',
    'under age 20',
  ])
    await expect(shown(english, words)).toBeVisible();
  expect(await tagOf(english, 'title')).toBe(`${nameEn} · 酒亭 もっきり`);
  expect(await tagOf(english, 'description')).toBe(sake.notesEn);
  expect((await fetch((await tagOf(english, 'image'))!)).headers.get('content-type')).toBe('image/png');

  const japanese = await visit(null, `/sakes/${sake.id}`, { javaScriptEnabled: false, locale: 'ja-JP' });
  await expect(shown(japanese, sake.notesJa)).toBeVisible();
  expect(await tagOf(japanese, 'url')).toBe(`${site.url}/s/${sake.qrToken}`);

  const page = await visit(null, `/s/${sake.qrToken}`);
  await guestAt(page).button('Add to cart').click();
  await expect(page.locator('#preview')).toHaveCount(0);
  await page.goto('/s/0123456789abcdef');
  await expect(button(page, 'Open menu')).toBeVisible();
  expect(await tagOf(page, 'title')).toBe('酒亭 もっきり');
});

test('a tab left open across a deploy carries on in the new build, with its cart', async ({
  bar,
  site,
  visit,
}) => {
  await bar.addSake();
  utimesSync(`${site.folder}/index.html`, new Date('1980'), new Date('1980'));
  const guest = guestAt(await visit(null, '/menu'));
  await guest.choose(SAKE, 2);
  const etag = (await fetch(`${site.url}/menu`)).headers.get('etag')!;
  const revisit = async () =>
    (await guest.page.request.get('/menu', { headers: { 'if-none-match': etag } })).status();
  expect(await revisit()).toBe(304);

  redeploy(site);
  expect(await revisit()).toBe(200);
  await guest.button('Order now').click();
  await expect(field(guest.page, 'Display name')).toBeVisible();
  await expect
    .poll(() => guest.page.evaluate(() => caches.keys()))
    .toEqual([expect.stringContaining('-next')]);
  await guest.page.goto('/cart');
  await expect(shown(guest.page, '¥1,760').first()).toBeVisible();
});

test('the site can be installed, and after one visit opens with no connection', async ({
  bar,
  site,
  visit,
}) => {
  const [member, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  const page = await visit(member, '/menu');
  await expect(shown(page, SAKE)).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src, sizes } of JSON.parse(data!).icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }

  const unkept = () =>
    page.evaluate(async () => {
      const used = performance
        .getEntriesByType('resource')
        .flatMap(({ name }) => (name.includes('/_expo/') ? name : []));
      return (await Promise.all(['/', ...used].map((url) => caches.match(url, { ignoreVary: true })))).filter(
        (kept) => !kept,
      ).length;
    });
  await expect.poll(unkept).toBe(0);
  await devTools.send('Network.clearBrowserCache');
  site.close();
  await page.context().setOffline(true);

  await page.goto(`/s/${sake.qrToken}`);
  await expect(heading(page, SAKE)).toBeVisible();
  await page.goto('/glossary');
  await expect(shown(page, 'Junmai').first()).toBeVisible();
});

test('the worker hands a tap on a notification to the open tab', async ({ bar, visit }) => {
  const page = await visit(await bar.member(), '/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect.poll(() => page.context().serviceWorkers()).toHaveLength(1);
  await page
    .context()
    .serviceWorkers()[0]!
    .evaluate(() => {
      const notification = { data: { kind: 'menu', id: '' }, close() {} };
      // Only a real tap may bring a tab to the front.
      const waitUntil = (work: Promise<void>) => work.catch(() => undefined);
      dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil }));
    });
  await expect(page).toHaveURL(/\/menu$/);
});

test('a screen whose code cannot be fetched says so, and opens when it can be', async ({ open }) => {
  const page = await open(null, '/menu');
  await page.route('**/readingChunk-*', (route) => route.abort());
  await page.getByRole('tab', { name: 'Learn' }).click();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute('**/readingChunk-*');
  await expect(page.getByRole('button', { name: 'Glossary' })).toBeVisible();
});

test('a browser asks to notify only on a tap, and promises word only once it may', async ({ bar, open }) => {
  const [member] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(member);
  const guest = guestAt(await open(member, 'about:blank'));
  await guest.page.addInitScript(`
    globalThis.Notification = { permission: 'default', requestPermission: async () => (Notification.permission = 'granted') };
    navigator.serviceWorker.getRegistration = async () => ({});`);
  await guest.page.goto('/menu');
  await guest.order(SAKE);
  await expect(guest.text('This screen will show when it’s ready.')).toBeVisible();
  expect(await guest.page.evaluate(() => Notification.permission)).toBe('default');

  await guest.button('Notify me too').click();
  await expect(guest.text('We’ll tell you as soon as it’s ready.')).toBeVisible();
  await expect(guest.button('Notify me too')).toHaveCount(0);
});

test('pinned buttons and sheets stay above a keyboard that is laid over the page', async ({ bar, open }) => {
  const { sake } = await bar.addSake();
  const { page, button } = guestAt(await open(null, `/sakes/${sake.id}`));
  const seeOnly = (area: { height: number; offsetTop: number; scale: number }) =>
    page.evaluate((values) => {
      for (const [name, value] of Object.entries(values))
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      visualViewport!.dispatchEvent(new Event('resize'));
    }, area);
  const bottomOf = (name: string) =>
    expect.poll(() => button(name).evaluate((it) => it.getBoundingClientRect().bottom));

  await bottomOf('Add to cart').toBeGreaterThan(800);
  await seeOnly({ height: 480, offsetTop: 60, scale: 1 });
  await bottomOf('Add to cart').toBe(60 + 480 - 16);
  await button('Add to cart').click();
  await bottomOf('Order now').toBeLessThan(60 + 480);
  await seeOnly({ height: 422, offsetTop: 60, scale: 2 });
  await bottomOf('Order now').toBeGreaterThan(700);
});
