import { expect } from '@playwright/test';

import { completeOnboarding, getButton, sendMessage } from './support/actions';
import { test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await getButton(page, 'Chat').click();
  for (let count = 0; count < 20; count += 1) await sendMessage(page, 'Type in English', 'Hello');
  await expect(page.getByText('0 translations left', { exact: true }).last()).toBeVisible();
});

test('acceptance 9: the 21st translation opens the Paywall and sends no request', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await sendMessage(page, 'Type in English', 'Thank you');

  await expect(getButton(page, 'Subscribe')).toBeEnabled();
  expect(requestUrls.filter((url) => url.endsWith('/translate'))).toEqual([]);
});

test('the draft is translated after subscribing', async ({ page }) => {
  await sendMessage(page, 'Type in English', 'Thank you');

  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Translate').click();

  await expect(getButton(page, 'English Thank you shukran')).toBeVisible();
});
