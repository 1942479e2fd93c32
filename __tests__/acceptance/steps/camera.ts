import type { Page } from '@playwright/test';
import { renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { create } from 'qrcode';
import { launchOptions } from '../../../dev/harness/browser';

const VIDEO = resolve(`.cache/camera-${process.env.TEST_PARALLEL_INDEX ?? 0}.y4m`);
const [WIDTH, HEIGHT] = [480, 640];
const MODULE_PIXELS = 5;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** For `test.use`: a Chromium whose camera plays the video that `holdUp` writes. */
export const FAKE_CAMERA = {
  launchOptions: launchOptions(
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO}`,
  ),
};

/** Shows a real QR code to the camera, from the next time that it starts. */
export function holdUp(text: string) {
  const { modules } = create(text);
  const side = modules.size * MODULE_PIXELS;
  const corner = Math.round(HEIGHT / 4) * WIDTH + Math.round((WIDTH - side) / 2);
  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      if (modules.get(Math.floor(y / MODULE_PIXELS), Math.floor(x / MODULE_PIXELS)))
        brightness[corner + y * WIDTH + x] = BLACK;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  // A running camera has the file open, so it is replaced whole.
  writeFileSync(
    `${VIDEO}.next`,
    Buffer.concat([header, brightness, Buffer.alloc(brightness.length / 2, NO_COLOUR)]),
  );
  renameSync(`${VIDEO}.next`, VIDEO);
}

/** Makes the page's next request for the camera fail, as the browser does when it is refused or has none. */
export const failCameraOnce = (page: Page, error: 'NotAllowedError' | 'NotFoundError') =>
  page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = () => {
      navigator.mediaDevices.getUserMedia = MediaDevices.prototype.getUserMedia;
      return Promise.reject(new DOMException('', name));
    };
  }, error);
