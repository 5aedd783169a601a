import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';
import sirv from 'sirv';
import { sync as findExecutable } from 'which';

const PREVIEW_DIRECTORY = path.join(__dirname, '../dev/preview');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface PreviewBrowser {
  browser: Browser;
  baseURL: string;
  close: () => Promise<void>;
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => findExecutable(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
  return executablePath;
}

/** Builds the browser preview, serves it on a loopback port, and launches Chromium. */
export async function startPreviewBrowser(): Promise<PreviewBrowser> {
  const executablePath = findChromium();
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'],
    {
      cwd: PREVIEW_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const server = createServer(
    sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true, dotfiles: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const browser = await chromium.launch({ executablePath });
  return {
    browser,
    baseURL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      await browser.close();
      server.close();
    },
  };
}
