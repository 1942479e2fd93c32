// Opens the app from the copy that src/device/browser/offlineCopy.ts keeps, and passes on taps on notifications.

/** Wi-Fi that leads nowhere never fails a request. It is longer than the site waits for its database. */
const PATIENCE_MS = 4000;

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

/** The network comes first, so that a deploy shows at the next launch. */
async function openPage(request) {
  const fresh = fetch(request);
  const kept = await caches.match('/', { ignoreVary: true });
  if (!kept) return fresh;
  return Promise.race([
    fresh.then(
      (reply) => (reply.status >= 500 ? kept : reply),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept)),
  ]);
}

const openFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (origin === self.origin && /^\/(_expo|assets)\//.test(pathname))
    event.respondWith(openFile(request));
});

async function bringUp(target) {
  const [open] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = open ?? (await self.clients.openWindow('/'));
  tab?.postMessage(target);
  await open?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(bringUp(event.notification.data));
});
