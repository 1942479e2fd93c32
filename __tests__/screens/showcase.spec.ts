// The sharp pictures that docs/screens.png and docs/board.png are put together from.
import { stockSampleBar } from '../../dev/harness';
import { TABLET } from '../../dev/harness/browser';
import { place } from '../../dev/harness/service';
import { addRegulars } from '../../dev/sample/regulars';
import { polishing } from '../../domain/learn/lessons/polishing';
import { HOUR, japanInstant } from '../../domain/time';
import { giveStars } from '../acceptance/steps/learn';
import { busyNight, WORDS } from '../support/busyNight';
import { scenes } from '../support/scenes';

const PASSCODE = '482913';
const SHARP = { deviceScaleFactor: 2 };

scenes('showcase: a guest’s evening', async ({ bar, open, t, locale, shot }) => {
  bar.setClock(japanInstant('2031-01-31', '20:14'));
  const [guest, staff, { sakes, offers }] = await Promise.all([
    bar.member('guest'),
    bar.member('staff'),
    stockSampleBar(bar.db),
  ]);
  const seat = WORDS[locale].counter + 3;
  const sakeIds = sakes.map(({ id }) => id);
  const tried = sakes.filter((_, position) => position % 2 === 1);
  await bar.setSettings({ seats: [seat], weeklyHours: Array(7).fill({ opens: '18:00', closes: '01:00' }) });
  await Promise.all(tried.map(({ id, lightRich }) => giveStars(guest, id, 6 - (lightRich ?? 3))));
  await addRegulars(bar, staff, sakeIds);
  await staff.ok('setPasscode', { passcodeId: 'p', code: PASSCODE, validFrom: 0, validTo: bar.now() + HOUR });
  await guest.ok('checkIn', { code: PASSCODE });
  await guest.ok('chooseSeat', { seat });
  const order = await place(guest, [offers[0]!.items[1]!, 2]);
  bar.setClock(japanInstant('2031-01-31', '20:16'));
  await staff.ok('advanceOrder', { orderId: order.id, to: 'ready' });

  const page = await open(guest, '/', SHARP);
  for (const [name, path, words] of [
    ['home', '/', t('notices.new')],
    ['menu', '/menu', t('common.taxIncluded')],
    ['sake', `/sakes/${sakeIds[0]}`, t('orders.serving.addToCart')],
    ['order', `/orders/${order.id}`, t('orders.status.toSeat', { seat })],
    ['lesson', `/lessons/${polishing.id}`, polishing.title[locale]],
    ['taste', '/my-taste', t('taste.mine.sayIt')],
  ] as const) {
    await page.goto(path);
    await page.getByText(words).filter({ visible: true }).first().waitFor();
    await shot(page, `showcase-${name}`);
  }
});

scenes('showcase: the order board', async ({ bar, open, t, locale, shot }) => {
  const page = await open(await busyNight(bar, locale), '/staff/board', { viewport: TABLET, ...SHARP });
  await page
    .getByText(t('common.minutes', { minutes: 9 }))
    .first()
    .waitFor();
  await shot(page, 'showcase-board');
});
