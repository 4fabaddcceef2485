import fs from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter)
    .flatMap((folder) => PROGRAM_NAMES.map((name) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));
  const program = process.env.CHROMIUM ?? onPath;
  if (!program) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  }
  return program;
}

/** Starts Chromium as a touch phone, with its profile on disk in `folder`. Resolves to Playwright's context. */
export const launchPhoneBrowser = (folder, {width = 390, height = 844, textScale = 1} = {}) =>
  chromium.launchPersistentContext(folder, {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', `--blink-settings=defaultFontSize=${16 * textScale}`],
    viewport: {width, height},
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
  });

/** The element with this testID that the user can see: screens and tabs left behind keep theirs, hidden. */
export const visibleById = (page, testID) => page.getByTestId(testID).filter({visible: true});
