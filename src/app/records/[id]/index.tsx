import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordDetailScreen } from '@/features/records/screens/RecordDetailScreen';

export default function RecordDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordDetailScreen key={id} recordId={id} />;
}
