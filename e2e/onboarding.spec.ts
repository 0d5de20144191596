import { expect } from '@playwright/test';

import { completeOnboarding, getButton } from './support/actions';
import { test } from './support/fixtures';

test('acceptance 1: Talk shows the chosen pair and 20 translations after a relaunch', async ({ page }) => {
  await completeOnboarding(page);
  await expect(getButton(page, 'Face to face')).toBeVisible();

  await page.reload();

  await expect(page.getByText('English ⇄ Darija')).toBeVisible();
  await expect(page.getByText('20 translations left')).toBeVisible();
});
