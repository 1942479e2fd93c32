import { stockSampleBar } from '../../dev/harness';
import { addRegulars } from '../../dev/sample/regulars';
import { allNotices } from '../../domain/notices/queries';
import { addDays } from '../../domain/time';
import { button } from '../support/locators';
import { scenes } from '../support/scenes';

scenes('notices', async ({ bar, open, t, shot }) => {
  const staff = await bar.member('staff');
  const desk = await open(staff, '/staff/notices');
  await desk.getByText(t('notices.empty')).waitFor();
  await shot(desk, 'notices-empty');

  await stockSampleBar(bar.db);
  await addRegulars(bar, staff, []);
  await desk.getByText(t('notices.empty')).waitFor({ state: 'hidden' });
  await shot(desk, 'notices');
  await button(desk, t('notices.write')).click();
  await button(desk, t('notices.editor.publish')).click();
  await shot(desk, 'notice-editor');
  await button(desk, t('notices.editor.addEvent')).click();
  await button(desk, t('notices.editor.noEvent')).scrollIntoViewIfNeeded();
  await shot(desk, 'notice-editor-event');

  const phone = await open(await bar.member());
  const banner = phone.getByRole('button', { name: t('notices.new') }).first();
  await banner.waitFor();
  await shot(phone, 'home-notices');
  await banner.click();
  await shot(phone, 'notice');
  await button(phone, t('common.back')).click();
  await phone.getByRole('button', { name: /燗酒|warm sake/i }).click();
  await phone.getByText(t('notices.event.privacy')).waitFor();
  await shot(phone, 'notice-event-open');
  await button(phone, t('notices.event.come')).click();
  await phone.getByText(t('notices.event.held')).waitFor();
  await shot(phone, 'notice-event');

  await desk.goto('/staff/notices');
  await desk.getByRole('button', { name: /参加者|Who is coming/ }).click();
  await desk.getByText(/^1\. /).waitFor();
  await shot(desk, 'notice-event-guests');

  const notices = (await bar.db.list(allNotices({}))).flatMap((notice) => (notice.withdrawn ? [] : notice));
  const { publishedAt, withdrawn, event, ...words } = notices.find((notice) => notice.event)!;
  const weekLater = { ...event!, date: addDays(event!.date, 7) };
  await (await bar.member('staff')).ok('publishNotice', { ...words, event: weekLater });
  await button(phone, t('common.back')).click();
  await phone.getByText(/に変わりました|has moved to \w+ \d/).scrollIntoViewIfNeeded();
  await shot(phone, 'home-moved');

  await desk.keyboard.press('Escape');
  await desk.getByRole('button', { name: /燗酒.*掲載を終了|Take down.*warm sake/i }).click();
  await button(desk, t('notices.withdraw.confirm')).click();
  await phone
    .getByText(/中止になりました|called off/)
    .first()
    .scrollIntoViewIfNeeded();
  await shot(phone, 'home-called-off');
});
