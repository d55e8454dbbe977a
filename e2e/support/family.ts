import type { Page } from '@playwright/test';

import { type Family, recordsOf } from './records';

export { type Family, LIFETIME, profileRecord } from './records';

/** The family is written once, so a reload is a true restart. */
export async function storeFamily(page: Page, family: Family = {}): Promise<void> {
  await page.addInitScript((records) => {
    if (localStorage.length === 0) records.forEach((record) => localStorage.setItem(...record));
  }, recordsOf(family));
}
