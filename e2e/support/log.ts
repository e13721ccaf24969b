import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { executeSql } from './database';
import type { TestUser } from './users';

export function addLogEntry(user: TestUser, fields = {}) {
  return user.callApi('POST', '/log', {
    id: randomUUID(),
    date: '2025-03-04',
    category: 'airframe',
    task: 'Replaced main brake linings',
    hours: 2.5,
    ...fields,
  });
}

/** Inserts four two-hour entries a day. "Job 1" is the newest. */
export function insertLogEntries(user: TestUser, entryCount: number) {
  return executeSql(
    `INSERT INTO experience_entries
       (user_id, id, date, category, task, hours, notes, created_at, updated_at, revision)
     SELECT $1, gen_random_uuid(), DATE '2025-03-04' - n / 4, 'airframe', 'Job ' || n, 2,
       repeat('Torqued and safetied. ', 10), now() - n * INTERVAL '1 second', now(), n
     FROM generate_series(1, $2) AS n`,
    [user.id, entryCount],
  );
}

/** Presses a button that opens the share sheet, whose browser stand-in downloads the file. */
export async function captureSharedFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
