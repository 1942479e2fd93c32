import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { Builder } from 'selenium-webdriver';
import { HOST } from '../../dev/addresses';
import { PHONE } from '../../dev/harness/browser';
import { listenOnLoopback } from '../../dev/ports';

async function freePort(): Promise<number> {
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await once(probe.close(), 'close');
  return port;
}

/** Runs a task in WebKitGTK, which shares its engine with Safari. */
export async function inWebKit(task: (browser: ReturnType<Builder['build']>) => Promise<void>) {
  if (spawnSync('which', ['WebKitWebDriver', 'xvfb-run']).status !== 0)
    throw new Error('This test needs WebKitGTK: apt-get install webkit2gtk-driver xvfb xauth');

  const port = await freePort();
  // A proxy that nothing answers keeps the browser on this machine.
  const nowhere = `http://${HOST}:${await freePort()}`;
  const driver = spawn(
    'xvfb-run',
    ['--auto-servernum', 'WebKitWebDriver', `--host=${HOST}`, `--port=${port}`],
    {
      env: { ...process.env, http_proxy: nowhere, https_proxy: nowhere, no_proxy: `localhost,${HOST}` },
      stdio: 'ignore',
      detached: true,
    },
  );
  try {
    const url = `http://${HOST}:${port}`;
    while (driver.exitCode === null && !(await fetch(`${url}/status`).catch(() => false))) await pause(200);
    const browser = new Builder().usingServer(url).withCapabilities({ browserName: 'MiniBrowser' }).build();
    await browser.manage().window().setRect(PHONE);
    await task(browser).finally(() => browser.quit());
  } finally {
    // The whole group: the display, the driver and its browser.
    process.kill(-driver.pid!);
  }
}
