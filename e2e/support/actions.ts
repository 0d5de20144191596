import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHalf(page: Page, language: 'English' | 'Darija'): Locator {
  return page.getByRole('region', { name: language });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function completeOnboarding(page: Page): Promise<void> {
  for (const name of ['English', 'Moroccan Darija', 'Latin letters']) {
    await page.getByRole('radio', { name }).click();
    await getButton(page, 'Continue').click();
  }
  await getButton(page, 'Allow microphone').click();
  await getButton(page, 'Allow location').click();
}

async function holdMicrophone(page: Page, name: string): Promise<void> {
  const microphone = getButton(page, name);
  await expect(microphone).toBeEnabled();
  await microphone.hover();
  await page.mouse.down();
}

/** Records for at least one second. The backend answers with the next line of its scripted dialogue. */
export async function speakLine(page: Page, microphoneName: string): Promise<void> {
  await holdMicrophone(page, microphoneName);
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await page.mouse.up();
  await expect(page.getByRole('timer')).toBeHidden();
}

export async function sendMessage(page: Page, fieldLabel: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: fieldLabel }).fill(text);
  await getButton(page, 'Translate').click();
}

/** Translates `text` in Chat, bookmarks it with `tag` and returns to Talk. */
export async function bookmarkMessage(page: Page, text: string, tag: string): Promise<void> {
  await getButton(page, 'Chat').click();
  await sendMessage(page, 'Type in English', text);
  await page.getByRole('button', { name: text }).click();
  await getButton(page, 'Bookmark').click();
  await page.getByRole('checkbox', { name: tag }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
}
