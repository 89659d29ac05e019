import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';

import { inspectScreen } from '../support/inspectScreen';

async function inspectPage(page: Page, name: string) {
  // The pages' Content-Security-Policy refuses a script tag.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  expect.soft(violations, `${name}: accessibility`).toEqual([]);
  await expect(page.locator('body')).toHaveCSS('color', 'rgb(245, 247, 250)');
  await inspectScreen(page, name, test.info().project.name === 'screenshots');
}

test('the support page links to the legal pages', async ({ page }) => {
  await page.goto(`${process.env.E2E_BACKEND_URL}/support`);
  await inspectPage(page, 'web-support');
  for (const name of ['Privacy', 'Terms']) {
    await page.getByRole('navigation').getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { level: 1 })).toContainText(name);
    await inspectPage(page, `web-${name.toLowerCase()}`);
  }
});

test('an account is deleted with a mailed code and no app', async ({ page, request }) => {
  const backendUrl = process.env.E2E_BACKEND_URL;
  const email = `${randomUUID().slice(0, 8)}@tokkun.test`;
  const data = { email, password: 'one hundred push-ups' };
  const readDeletionCode = async () => {
    const mails = await (await request.get(`${backendUrl}/dev/inbox?to=${email}`)).json();
    return mails.find(({ subject }) => subject.startsWith('Delete'))?.code;
  };
  await request.post(`${backendUrl}/auth/signup`, { data });

  await page.goto(`${backendUrl}/account/delete`);
  await inspectPage(page, 'web-delete');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByLabel('Code')).toHaveAccessibleDescription('Enter the 6-digit code');
  await inspectPage(page, 'web-delete-confirm');

  await expect.poll(readDeletionCode).toBeDefined();
  await page.getByLabel('Code').fill(await readDeletionCode());
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await inspectPage(page, 'web-deleted');
  expect((await request.post(`${backendUrl}/auth/login`, { data })).status()).toBe(401);
});
