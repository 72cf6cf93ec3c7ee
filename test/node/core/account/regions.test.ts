import { chooseDefaultRegion, getRegionName, searchRegions } from '@tracker/core/account';
import { expect, test } from 'vitest';

test('the default region is the first locale that names a country', () => {
  expect(chooseDefaultRegion([null, '419', 'MX', 'ES'])).toBe('MX');
});

test('the default region is US when no locale names a country', () => {
  expect(chooseDefaultRegion([null])).toBe('US');
});

test('an unlisted code is shown as itself', () => {
  expect(['FR', 'QQ'].map(getRegionName)).toEqual(['France', 'QQ']);
});

test.each([
  ['reunion', 'RE'],
  ['KINGDOM', 'GB'],
  ['uk', 'GB'],
  ['de', 'DE'],
  ["cote d'ivoire", 'CI'],
])('searching for %j finds %s', (query, expectedCode) => {
  expect(searchRegions(query).map(({ code }) => code)).toContain(expectedCode);
});

test('an empty query lists every region', () => {
  expect(searchRegions(' ')).toHaveLength(250);
});
