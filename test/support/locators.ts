import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const card = (page: Page, name: string): Locator =>
  page.getByRole('group', { name, exact: true });

export const field = (within: Page | Locator, name: string): Locator =>
  within.getByRole('textbox', { name });

export const heading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });

export const sheet = (page: Page): Locator => page.getByRole('dialog').last();
