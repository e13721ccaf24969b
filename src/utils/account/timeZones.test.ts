import { isTimeZoneSupported, searchTimeZones } from './timeZones';

const OPTIONS = [
  { name: 'America/Sao_Paulo', country: 'Brazil', region: null },
  { name: 'America/Winnipeg', country: 'Canada', region: 'Central - ON (west), Manitoba' },
  { name: 'America/Chicago', country: 'United States', region: 'Central (most areas)' },
];

function searchNames(searchText, preferredNames = []) {
  return searchTimeZones(OPTIONS, searchText, preferredNames).map(({ name }) => name);
}

test.each([
  [' São Paulo ', ['America/Sao_Paulo']],
  ['america/sao_paulo', ['America/Sao_Paulo']],
  ['CANADA', ['America/Winnipeg']],
  ['Central Time', ['America/Chicago', 'America/Winnipeg']],
  ['atlantis', []],
])('a search for "%s" finds %j', (searchText, expectedNames) => {
  expect(searchNames(searchText)).toEqual(expectedNames);
});

test('a preferred zone is listed first', () => {
  expect(searchNames('', ['America/Winnipeg'])[0]).toBe('America/Winnipeg');
});

test('a zone that the JavaScript engine lacks is unsupported', () => {
  expect(['Asia/Tokyo', 'Mars/Olympus'].map(isTimeZoneSupported)).toEqual([true, false]);
});
