import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { executeSql } from './support/database';
import { getDatabaseUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';
import { createUser, openApp } from './support/users';

const MATRIX_HEADLINE = 'Revised testing matrix: what to bring on test day';

/** Runs the job in a process of its own, as the worker does. */
function runInsightsJob() {
  const commandArguments = '-C backend run flask --app dev.app insights refresh'.split(' ');
  return promisify(execFile)('poetry', commandArguments, {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(), NEWS_FEED_URLS: '[]' },
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await createUser(), '/insights');
  await page.getByRole('button', { name: MATRIX_HEADLINE }).waitFor();
});

test('a new server shows dated news with its source and the AI notice', async ({ page }) => {
  const card = page.getByRole('button', { name: MATRIX_HEADLINE });

  await expect(card).toContainText('Sep 25, 2026');
  await expect(card).toContainText('FAA Airman Knowledge Testing Matrix');
  await expect(page.getByText('AI output may contain errors')).toBeVisible();
});

test('a topic filters the feed', async ({ page }) => {
  await page.getByRole('radio', { name: 'Directives' }).click();

  await expect(page.getByRole('button', { name: 'Federal Register' }).first()).toBeInViewport();
  await expect(page.getByRole('button', { name: MATRIX_HEADLINE })).toBeHidden();
});

test('saved news is readable after an offline restart', async ({ page }) => {
  await page.waitForFunction(
    (headline) => Object.values(localStorage).some((value) => value.includes(headline)),
    MATRIX_HEADLINE,
  );
  await disconnectNetwork(page);
  await page.reload();

  await expect(page.getByText('Showing saved news')).toBeVisible();
  await page.getByRole('button', { name: MATRIX_HEADLINE }).click();
  await expect(page.getByRole('link', { name: 'Testing Matrix' })).toBeVisible();
});

test('a new Insight appears without a refresh', async ({ page }) => {
  const headline = `Test item ${randomUUID()}`;
  const filteredResponse = page.waitForResponse(/topic=other/);
  await page.getByRole('radio', { name: 'Other' }).click();
  await filteredResponse;

  await executeSql(
    `INSERT INTO sources (id, kind, title, section, url, text, last_reviewed_at, published_at)
     VALUES ($1, 'news', $1, 'Test source', 'https://example.com', $2, now(), '2020-01-15')`,
    [headline, 'First test sentence. Second test sentence. Third test sentence.'],
  );
  await runInsightsJob();

  await expect(page.getByRole('button', { name: headline })).toBeVisible();
});
