import { readFileSync } from 'node:fs';
import { brand } from '../src/theme/colors';
import { launchChromium } from './browser';

/** Draws the app icon and the splash mark from `mark.svg`. */
async function main(): Promise<void> {
  const mark = readFileSync('src/assets/mark.svg', 'utf8');
  const browser = await launchChromium();

  const icon = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const navy = `linear-gradient(160deg, ${brand.navy}, ${brand.navyLight})`;
  await icon.setContent(
    `<body style="margin: 0; padding: 182px 192px 202px; display: grid; background: ${navy}">${mark}`,
  );
  await icon.screenshot({ path: 'src/assets/icon.png' });

  const splash = await browser.newPage({ viewport: { width: 480, height: 480 } });
  await splash.setContent(`<body style="margin: 0; display: grid">${mark}`);
  await splash.screenshot({ path: 'src/assets/mark.png', omitBackground: true });

  await browser.close();
}

void main();
