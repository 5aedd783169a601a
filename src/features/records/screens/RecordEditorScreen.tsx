import type { ReactElement } from 'react';

import { QueryContent } from '@/shared/components';

import { RecordEditor } from '../components/editor/RecordEditor';
import { MissingRecord } from '../components/MissingRecord';
import { useEditorState } from '../hooks/recordQueryHooks';
import type { EditorSource } from '../types';

export function RecordEditorScreen({ source }: { source: EditorSource }): ReactElement {
  return (
    <QueryContent query={useEditorState(source)}>
      {(state) => (state ? <RecordEditor state={state} /> : <MissingRecord />)}
    </QueryContent>
  );
}
