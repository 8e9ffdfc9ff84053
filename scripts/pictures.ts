import { DEVICES, openPreview, type Device, type Preview } from './browser';

interface Shot {
  taps: string[];
  device?: Device;
  colorScheme?: 'dark';
}

const UNFOLDED = { ...DEVICES.unfolded, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

const PICTURES: Record<string, Shot[]> = {
  rooms: [{ taps: [] }, { taps: ['Entrance'], device: UNFOLDED, colorScheme: 'dark' }],
  screens: [
    { taps: ['Settings', 'Spin wheel', 'Back', 'Kitchen'] },
    { taps: ['Settings', 'Side buttons', 'Back'], colorScheme: 'dark' },
    { taps: ['Expand controls'] },
    { taps: ['Security: 1 unlocked'], colorScheme: 'dark' },
  ],
};

async function shoot(preview: Preview, { taps, ...look }: Shot): Promise<string> {
  const page = await preview.newPage({ ...look, scale: 2 });
  await page.goto(`${preview.origin}/?scenario=pro`);
  for (const name of taps) {
    await page.getByLabel(name, { exact: true }).filter({ visible: true }).last().click();
  }
  // Long enough for the demo home's first reads and for every animation.
  await page.waitForTimeout(2500);
  const png = await page.screenshot();
  return `<img height="720" src="data:image/png;base64,${png.toString('base64')}">`;
}

async function main(): Promise<void> {
  const preview = await openPreview();
  for (const [name, shots] of Object.entries(PICTURES)) {
    const images = await Promise.all(shots.map((shot) => shoot(preview, shot)));
    const sheet = await preview.newPage();
    await sheet.setContent(
      `<main style="display: flex; width: max-content; gap: 16px; padding: 16px; background: #CBD5E1">${images.join('')}</main>`,
    );
    await sheet.locator('main').screenshot({ path: `docs/pictures/${name}.png` });
  }
  await preview.close();
}

void main();
