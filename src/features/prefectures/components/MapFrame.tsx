import type { ReactElement, ReactNode } from 'react';

import { MeasuredView, type Size } from '@/shared/components';
import { createThemedStyles } from '@/shared/theme';

/** Fills its parent with sea, and passes its size to `children`. */
export function MapFrame({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  return (
    <MeasuredView testID="map-frame" style={useStyles().frame}>
      {children}
    </MeasuredView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.sea },
}));
