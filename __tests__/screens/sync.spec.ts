import { asOlderBuild, blockFirestore, launchOffline } from '../acceptance/steps/phone';
import { scenes } from '../support/scenes';

scenes('loading', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member(), 'about:blank');
  await blockFirestore(page);
  await page.route('**/functions/api', (route) => route.abort());
  await page.goto('/menu');
  await page.getByRole('heading', { name: t('menu.list.title') }).waitFor();
  await shot(page, 'state-loading');
  await page.getByText(t('common.failed.title')).waitFor();
  await shot(page, 'state-failed');
  await launchOffline(page, '/menu');
  await page.getByText(t('common.offline.hint')).waitFor();
  await shot(page, 'state-offline');
});

scenes('an old build', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member(), 'about:blank');
  await asOlderBuild(page);
  await page.addInitScript(() => sessionStorage.setItem('mokkiri/reloadedAt', String(Date.now())));
  await page.goto('/');
  await page.getByText(t('common.update.title')).waitFor();
  await shot(page, 'update');
});
