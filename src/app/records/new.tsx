import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { placeParametersSchema } from '@/features/records/schema';
import { RecordEditorScreen } from '@/features/records/screens/RecordEditorScreen';

export default function NewRecordRoute(): ReactElement {
  const place = placeParametersSchema.safeParse(useLocalSearchParams()).data;
  return <RecordEditorScreen source={{ mode: 'new', place }} />;
}
