const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');
const { chromium } = require('@playwright/test');

/** The browser that CHROMIUM names, else one on the PATH, else Playwright's own. */
exports.findChromium = () => {
  const folders = process.env.PATH.split(delimiter);
  const onPath = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (name) => folders.map((folder) => join(folder, name)),
  );
  return [process.env.CHROMIUM, ...onPath, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );
};
