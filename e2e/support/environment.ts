import { existsSync } from 'node:fs';
import path from 'node:path';

// Variables that are already set take precedence over the file.
process.loadEnvFile(path.join(__dirname, '../../backend/dev/development.env'));

// Ports, database and output directories all derive from E2E_PORT, so that runs can coexist.
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const STUB_PORT = API_PORT + 2;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const STUB_URL = `http://127.0.0.1:${STUB_PORT}`;

export function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = `/longeron_e2e_${API_PORT}`;
  return url.href;
}

/** Returns undefined, which selects Playwright's own browser, when Chromium is not on PATH. */
export function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}
