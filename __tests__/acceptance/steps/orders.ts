import type { Page } from '@playwright/test';
import type { Bar, Member } from '../../../dev/harness';
import type { SakeOptions } from '../../../dev/harness/sakes';
import { ordersOfGuest } from '../../../domain/orders/queries';
import { expect, textsIn, type Open } from '../../support/fixtures';
import { button, fact, heading, radio, shown } from '../../support/locators';
import { savePrinted, showScreen } from './phone';

/** What a guest does on their phone, in the language of `t`. */
export function guestAt(page: Page, t = textsIn('en')) {
  const button = (name: string) => page.getByRole('button', { name });
  const sheet = page.getByRole('dialog');
  const text = (words: string | RegExp) => shown(page, words, { exact: true });

  async function choose(sakeName: string, qty = 1) {
    await button(t('menu.list.add', { name: sakeName })).click();
    if (qty > 1) await radio(sheet, String(qty)).click();
  }

  return {
    page,
    sheet,
    button,
    text,
    choose,
    fact: (label: string) => fact(page, label),

    async enterPasscode(code: string) {
      await page.getByRole('textbox', { name: t('visits.checkIn.passcode') }).fill(code);
      await page.getByRole('button', { name: t('visits.checkIn.submit'), exact: true }).click();
    },

    async takeSeat(seat: string) {
      await radio(page, seat).click();
      await button(t('visits.seat.confirm')).click();
    },

    /** From the Menu. For one glass this is three taps. */
    async order(sakeName: string, qty = 1) {
      await choose(sakeName, qty);
      await button(t('orders.serving.orderNow')).click();
      await button(t('orders.cart.place')).click();
    },

    async seesOrder(number: number) {
      const name = t('orders.orderNumber', { number });
      await expect(heading(page, name)).toBeVisible();
    },

    openPayment: () => button(`${t('till.payment.pay')} · ¥`).click(),

    /** From the Receipt. */
    async shareReceipt(path?: string) {
      await button(t('till.receipt.share')).click();
      return savePrinted(page, path);
    },
  };
}

/** A checked-in guest, with the Menu open on its one sake. */
export async function seatedGuest(bar: Bar, open: Open, sakeOptions?: SakeOptions) {
  const [member, { item }] = await Promise.all([bar.member('guest'), bar.addSake(sakeOptions)]);
  await bar.seat(member);
  return { member, item, guest: guestAt(await open(member, '/menu')) };
}

export const ordersOf = (bar: Bar, { userId }: Member) => bar.db.list(ordersOfGuest({ userId }));

// What staff do, in English.

export const cardOf = (page: Page, number: number) =>
  page.getByRole('article', { name: `Order ${number}`, exact: true });

export async function markReady(page: Page, number: number) {
  await showScreen(page, '/staff/board');
  await button(cardOf(page, number), 'Ready').click();
  await expect(button(cardOf(page, number), 'Ready')).toBeHidden();
}

/** Waits out the time for undoing, until the server has it. */
export async function markServed(page: Page, number: number) {
  await showScreen(page, '/staff/board');
  await button(cardOf(page, number), 'Served').click();
  await page.waitForResponse((response) => response.request().postData()?.includes('"to":"served"') ?? false);
}

/** In the sheet for cancelling, writing off or refunding, once it is open. */
export async function giveReason(page: Page, title: string, reason: string, confirmation: string) {
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await button(sheet, confirmation).click();
  await expect(sheet).toBeHidden();
}

/** On the Spoken order screen. */
export async function addToSlip(page: Page, sakeName: string, qty: number) {
  await button(page, `Add ${sakeName}`).click();
  await radio(page.getByRole('dialog'), String(qty)).click();
  await page.getByRole('button', { name: 'Add to order' }).click();
}
