import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';
import sirv from 'sirv';

export interface Device {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

export const DEVICES = {
  small: { width: 375, height: 667, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  phone: { width: 393, height: 852, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
  folded: { width: 466, height: 678, insets: { top: 0, right: 84, bottom: 34, left: 0 } },
  unfolded: { width: 951, height: 669, insets: { top: 0, right: 84, bottom: 34, left: 0 } },
  upright: { width: 669, height: 951, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
  tablet: { width: 1024, height: 1366, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
} satisfies Record<string, Device>;

interface Look {
  device?: Device;
  colorScheme?: 'light' | 'dark';
  scale?: number;
}

export interface Preview {
  origin: string;
  /** A blank page with storage of its own, as on a new phone. */
  newPage: (look?: Look) => Promise<Page>;
  close: () => Promise<void>;
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const { PATH = '', CHROMIUM_PATH } = process.env as Record<string, string | undefined>;
  const onPath = PATH.split(path.delimiter).flatMap((folder) =>
    CHROMIUM_NAMES.map((name) => path.join(folder, name)),
  );
  const executablePath = CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath });
}

/** Serves the built preview on a free loopback port, with a browser to look at it. */
export async function openPreview(): Promise<Preview> {
  const server = createServer(sirv(path.join(__dirname, '../dev/dist'))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await launchChromium();

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async newPage({ device = DEVICES.phone, colorScheme, scale } = {}) {
      const { insets, ...viewport } = device;
      const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: scale });
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      return page;
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
