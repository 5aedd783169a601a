import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordEditorScreen } from '@/features/records/screens/RecordEditorScreen';

export default function EditRecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordEditorScreen source={{ mode: 'edit', recordId: id }} />;
}
