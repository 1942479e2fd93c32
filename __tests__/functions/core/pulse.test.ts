import { openBar } from '../../../dev/harness';

// A phone's `fetch` ignores its `cache` option, so only the answer can say this.
test('a phone’s cache may not keep the answer that the server is there', async () => {
  const bar = await openBar();
  const { status, headers } = await fetch(`${bar.route().url}/api/pulse`, { method: 'HEAD' });
  await bar.close();
  expect([status, headers.get('cache-control')]).toEqual([204, 'no-store']);
});
