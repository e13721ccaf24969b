import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildLogEntry } from '@/testing/logFixtures';

import { writeStoredLog } from './logStorage';

test('5,000 entries with the longest notes store no value near 2 MB', async () => {
  const entries = Array.from({ length: 5000 }, () => buildLogEntry({ notes: 'x'.repeat(1000) }));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  await writeStoredLog('user', { cursor: '1', entries: entriesById }, [...entriesById.keys()]);

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...storedItems.map(([, value]) => value.length))).toBeLessThan(500_000);
});
