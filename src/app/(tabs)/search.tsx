import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { prefectureCodeSchema } from '@/lib/geo';

export default function SearchRoute(): ReactElement {
  const { prefectureCode, requestId } = useLocalSearchParams<{
    prefectureCode?: string;
    requestId?: string;
  }>();
  const initialCode = prefectureCodeSchema.safeParse(Number(prefectureCode)).data ?? null;
  // A tab stays mounted, so each link to it carries a new requestId that resets the screen.
  return <SearchScreen key={requestId} initialPrefectureCode={initialCode} />;
}
