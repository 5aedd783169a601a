import { formatAddress } from './formatAddress';
import { BEPPU } from '../../test/fixtures';

it.each([
  [{}, '大分県別府市'],
  [{ 'addr:province': '1231', 'addr:city': 'Beppu' }, '大分県別府市'],
  [{ 'addr:block_number': '3' }, '大分県別府市'],
  [{ 'addr:quarter': 'Motomachi', 'addr:block_number': '16' }, '大分県別府市'],
  [
    { 'addr:quarter': '元町', 'addr:block_number': '１６', 'addr:housenumber': '23' },
    '大分県別府市元町16-23',
  ],
  [
    { 'addr:quarter': '北浜', 'addr:neighbourhood': '2丁目', 'addr:block_number': '3' },
    '大分県別府市北浜2丁目3',
  ],
  [{ 'addr:quarter': '別府市元町' }, '大分県別府市元町'],
  [{ 'addr:city': '別府市元町16−23' }, '大分県別府市元町16-23'],
  [{ 'addr:full': '〒874-0944 大分県別府市元町16-23' }, '大分県別府市元町16-23'],
  [{ 'addr:full': '元町16-23 874-0944' }, '大分県別府市元町16-23'],
  [{ 'addr:full': '大分県由布市湯布院町1' }, '大分県別府市'],
  [{ 'addr:full': '16-23 Motomachi, Beppu' }, '大分県別府市'],
])('formats %j as %s', (tags, expectedAddress) => {
  expect(formatAddress(tags, BEPPU)).toBe(expectedAddress);
});
