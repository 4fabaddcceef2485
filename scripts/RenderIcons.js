import fs from 'node:fs';
import {launchPhoneBrowser} from './support/Chromium.js';
import {runCommand} from './support/Command.js';
import {inProject} from './support/Paths.js';
import {createScratch} from './support/Scratch.js';

const IOS_FOLDER = 'ios/MedicalCodingStudy/Images.xcassets/AppIcon.appiconset';
const IOS_ICONS = [
  {idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3]},
  {idiom: 'ipad', sizes: [20, 29, 40, 76, 83.5], scales: [2]},
  {idiom: 'ios-marketing', sizes: [1024], scales: [1]},
].flatMap(({idiom, sizes, scales}) =>
  sizes.flatMap((points) => scales.map((scale) => ({idiom, points, scale, filename: `icon-${points * scale}.png`}))),
);
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const PAGE_HEAD =
  '<meta name="viewport" content="initial-scale=1"><style>body {margin: 0} svg {display: block}</style>';
// iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
const SQUARE = {css: '#ground {rx: 0}', opaque: true};
// Android shows the middle 72 dp of an adaptive icon's 108.
const FOREGROUND = {css: '#ground {display: none} svg {scale: calc(72 / 108)}'};

async function renderIcons(page) {
  const svg = fs.readFileSync(inProject('assets/icon.svg'), 'utf8');
  async function draw(file, pixels, {css = '', opaque = false} = {}) {
    await page.setViewportSize({width: pixels, height: pixels});
    await page.setContent(`${PAGE_HEAD}<style>${css}</style>${svg}`);
    await page.screenshot({path: inProject(file), omitBackground: !opaque, scale: 'css'});
  }

  const images = [];
  for (const {idiom, points, scale, filename} of IOS_ICONS) {
    await draw(`${IOS_FOLDER}/${filename}`, points * scale, SQUARE);
    images.push({filename, idiom, scale: `${scale}x`, size: `${points}x${points}`});
  }
  const contents = {images, info: {author: 'xcode', version: 1}};
  fs.writeFileSync(inProject(IOS_FOLDER, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);

  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const folder = `android/app/src/main/res/mipmap-${density}`;
    await draw(`${folder}/ic_launcher.png`, 48 * scale);
    await draw(`${folder}/ic_launcher_foreground.png`, 108 * scale, FOREGROUND);
  }
}

runCommand(async () => {
  const scratch = createScratch();
  const browser = await launchPhoneBrowser(scratch.file('profile'));
  try {
    await renderIcons(await browser.newPage());
  } finally {
    await browser.close();
    scratch.remove();
  }
});
