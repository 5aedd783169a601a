import type { PropsWithChildren, ReactElement } from 'react';
import { G, Svg } from 'react-native-svg';

import { SCENE_HEIGHT, SCENE_WIDTH } from './geometry';
import { LINE_WIDTH, palette } from './palette';

/** Root of a scene. Shapes inherit the ink outline and have no fill unless they set one. */
export function SceneCanvas({ children }: PropsWithChildren): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
      <G
        fill="none"
        stroke={palette.ink}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}
