import { Client } from 'pg';

import { getDatabaseUrl } from './environment';

/** Runs one statement on the test server's database and returns its rows. */
export async function executeSql(statement: string, parameters: unknown[] = []) {
  const client = new Client(getDatabaseUrl());
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}
