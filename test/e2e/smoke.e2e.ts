import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lightColors } from '@/shared/theme/tokens';

import { startPreviewBrowser } from '../../scripts/startPreviewBrowser';

test('a visit saved in the preview colours its prefecture', async (context) => {
  const { browser, baseURL, close } = await startPreviewBrowser();
  context.after(close);
  const page = await browser.newPage({ baseURL, locale: 'en-US' });
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const pressButton = (name) => page.getByRole('button', { name }).click();

  await page.goto('/');
  await pressButton('Add first visit');
  await page.getByLabel('Facility name').fill('竹瓦温泉');
  await pressButton('Set pin on map');
  await page.getByLabel('Latitude, longitude').fill('33.2775, 131.5060');
  await pressButton('Use this pin');
  await pressButton('Spring chart');
  await page.getByLabel('pH', { exact: true }).fill('8.5');
  await pressButton('Done');
  await pressButton('Save');
  await page.getByRole('heading', { name: '竹瓦温泉' }).waitFor();
  await page.getByRole('img', { name: /^Spring chart/ }).waitFor();
  await page.getByRole('link', { name: /back/i }).click();
  await page.getByTestId('tab-map').click();

  assert.equal(
    await page.getByTestId('prefecture-44').last().getAttribute('fill'),
    lightColors.visitTier1,
  );
  assert.deepEqual(pageErrors, []);
});
