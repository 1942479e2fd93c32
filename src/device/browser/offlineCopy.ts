// Keeps the page and every file that it has used, for public/service-worker.js to open with no connection.

const SHELL = '/';

async function keepFile(copy: Cache, url: string): Promise<void> {
  if (await copy.match(url, { ignoreVary: true })) return;
  // It comes from the browser's own cache, since the page has just used it.
  const reply = await fetch(url);
  if (!reply.ok || reply.headers.get('Cache-Control') === 'no-store') throw new Error(`${url} is gone`);
  await copy.put(url, reply);
}

export async function keepOfflineCopy(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  await navigator.serviceWorker.ready;
  const scripts = Array.from(
    document.querySelectorAll('script[src^="/_expo/"]'),
    (script) => script.getAttribute('src') ?? '',
  );
  // Its name is different in every build. The development server has none.
  const entry = scripts.at(-1);
  if (!entry) return;

  const copy = await caches.open(entry);
  new PerformanceObserver((used) => {
    for (const { name } of used.getEntries())
      if (['_expo', 'assets'].some((folder) => name.startsWith(`${location.origin}/${folder}/`)))
        keepFile(copy, name).catch(() => undefined);
  }).observe({ type: 'resource', buffered: true });

  // The last build's copy stays until this one is whole.
  const [shell] = await Promise.all([fetch(SHELL), ...scripts.map((script) => keepFile(copy, script))]);
  if (!(await shell.clone().text()).includes(entry)) return;
  await copy.put(SHELL, shell);
  for (const name of await caches.keys()) if (name !== entry) await caches.delete(name);
}
