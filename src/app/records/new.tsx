import { useRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { placeParametersSchema } from '@/features/records/schema';
import { RecordEditorScreen } from '@/features/records/screens/RecordEditorScreen';

export default function NewRecordRoute(): ReactElement {
  // useLocalSearchParams decodes a second time, which would turn "%41" in a name into "A".
  const place = placeParametersSchema.safeParse(useRoute().params).data;
  return <RecordEditorScreen source={{ mode: 'new', place }} />;
}
