import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

/** Long enough for a sheet to slide in and for the visible thumbnails to be created. */
const SETTLE_DURATION_MS = 700;

type Role = Parameters<Page['getByRole']>[0];

export interface SceneDriver {
  page: Page;
  t: TFunction;
  openUrl: (url: string) => Promise<void>;
  /** Presses the last control whose name contains `name`, which is the one in the topmost sheet. */
  pressControl: (name: string, role?: Role) => Promise<void>;
  enterText: (label: string, text: string) => Promise<void>;
  chooseFiles: (buttonName: string, filePaths: string[]) => Promise<void>;
  /** Captures `pageCount` screenfuls, scrolling between them. */
  captureScreen: (name: string, pageCount?: number) => Promise<void>;
}

export function createSceneDriver(
  page: Page,
  t: TFunction,
  saveScreenshot: (name: string) => Promise<void>,
): SceneDriver {
  const pressControl: SceneDriver['pressControl'] = (name, role = 'button') =>
    page.getByRole(role, { name }).last().click();

  return {
    page,
    t,
    pressControl,
    openUrl: async (url) => {
      await page.goto(url);
      await page.locator('#root [role]').first().waitFor({ state: 'attached' });
    },
    enterText: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    chooseFiles: async (buttonName, filePaths) => {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControl(buttonName),
      ]);
      await fileChooser.setFiles(filePaths);
    },
    captureScreen: async (name, pageCount = 1) => {
      const height = await page.evaluate(() => window.innerHeight);
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        if (pageNumber > 1) {
          await page.mouse.move(4, height / 2);
          await page.mouse.wheel(0, height * 0.75);
        }
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await saveScreenshot(pageNumber === 1 ? name : `${name}-${pageNumber}`);
      }
    },
  };
}
