import type { TFunction } from 'i18next';

import type en from '@/shared/i18n/locales/en.json';

type PrefectureKey = keyof typeof en.prefectures.names;
type RegionKey = keyof typeof en.prefectures.regions;

function listCodes(firstCode: number, lastCode: number): number[] {
  return Array.from({ length: lastCode - firstCode + 1 }, (_, index) => firstCode + index);
}

export const REGIONS: readonly { key: RegionKey; prefectureCodes: number[] }[] = [
  { key: 'hokkaidoTohoku', prefectureCodes: listCodes(1, 7) },
  { key: 'kanto', prefectureCodes: listCodes(8, 14) },
  { key: 'chubu', prefectureCodes: listCodes(15, 23) },
  { key: 'kinki', prefectureCodes: listCodes(24, 30) },
  { key: 'chugoku', prefectureCodes: listCodes(31, 35) },
  { key: 'shikoku', prefectureCodes: listCodes(36, 39) },
  { key: 'kyushuOkinawa', prefectureCodes: listCodes(40, 47) },
];

export function getPrefectureName(prefectureCode: number, t: TFunction): string {
  return t(`prefectures.names.${String(prefectureCode) as PrefectureKey}`);
}
