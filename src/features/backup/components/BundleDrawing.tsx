import type { ReactElement } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { useColors } from '@/shared/theme';

/** In painting order: the wrapped box, the two ends of the cloth, and their knot. */
const FILLED_PATHS = [
  'M74 52C58 56 43 62 40 72c-2 9-2 25 0 33 1 6 6 9 12 9h56c6 0 11-3 12-9 2-8 2-24 0-33-3-10-18-16-34-20z',
  'M76 47C72 34 61 27 47 29c1 14 12 23 27 22z',
  'M84 47c5-14 17-22 31-21-1 15-13 25-29 25z',
  'M73 47c0-5 14-5 14 0v6c0 6-14 6-14 0z',
];
const FOLDS_PATH = 'M74 56C68 66 56 75 39 79M86 56c6 10 18 19 35 23M71 46l-12-9M89 46l13-11';

const MARK_PATHS = {
  export: 'M80 102V78M70 87l10-10 10 10',
  restore: 'M80 77v24M70 92l10 10 10-10',
  finished: 'M67 90l9 9 18-19',
};

/** A furoshiki, the cloth in which bathers carried their clothes, in the style of LineDrawing. */
export function BundleDrawing({ mark }: { mark: keyof typeof MARK_PATHS }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={160} height={140} aria-hidden>
      <Circle cx={80} cy={70} r={66} fill={colors.surfaceMuted} />
      <G fill="none" stroke={colors.textPrimary} strokeLinecap="round" strokeLinejoin="round">
        {FILLED_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.surface} strokeWidth={2} />
        ))}
        <Path d={FOLDS_PATH} strokeWidth={1.4} />
        <Path d={MARK_PATHS[mark]} stroke={colors.onsen} strokeWidth={2.4} />
      </G>
    </Svg>
  );
}
