import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {launchBrowser} from '../../e2e/support/browser.js';
import {PALETTES} from '../src/constants/theme.js';

// Draws the iOS pictures from web/icon.svg. Android's are vector drawables.
const PICTURES = [
  // iOS rounds an app icon itself, and refuses one that is partly transparent.
  {set: 'AppIcon.appiconset', size: 1024, ground: PALETTES.light.primary},
  {set: 'LaunchIcon.imageset', size: 288},
];

const inClient = name => fileURLToPath(new URL(`../${name}`, import.meta.url));

const icon = await readFile(inClient('web/icon.svg'), 'utf8');
const browser = await launchBrowser();
try {
  for (const {set, size, ground = 'transparent'} of PICTURES) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(
      `<body style="margin: 0; background: ${ground}">${icon}`,
    );
    await page.screenshot({
      path: inClient(`ios/SalesReporting/Images.xcassets/${set}/icon.png`),
      omitBackground: ground === 'transparent',
    });
  }
} finally {
  await browser.close();
}
