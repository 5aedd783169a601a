import type { ReactElement } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { useColors } from '../theme';

/** A furoshiki, the cloth in which bathers carried their clothes. */
const BUNDLE = {
  shape:
    'M74 52C58 56 43 62 40 72c-2 9-2 25 0 33 1 6 6 9 12 9h56c6 0 11-3 12-9 2-8 2-24 0-33-3-10-18-16-34-20zM76 47C72 34 61 27 47 29c1 14 12 23 27 22zM84 47c5-14 17-22 31-21-1 15-13 25-29 25zM73 47c0-5 14-5 14 0v6c0 6-14 6-14 0z',
  detail: 'M74 56C68 66 56 75 39 79M86 56c6 10 18 19 35 23M71 46l-12-9M89 46l13-11',
};

/** Paths in a 160 × 140 box: `shape` is filled, `detail` is in ink, and `accent` is coloured. */
const DRAWINGS = {
  bucket: {
    shape:
      'M40 72l7 40c1 6 15 10 33 10s32-4 33-10l7-40M40 72c0-6 18-10 40-10s40 4 40 10-18 10-40 10-40-4-40-10z',
    detail:
      'M43 90c4 6 19 9 37 9s33-3 37-9M45 103c4 6 18 9 35 9s31-3 35-9M62 81l3 40M98 81l-3 40M80 82v40',
    accent: 'M63 28c-7 8 6 14-1 24M81 18c-9 11 8 20-1 33M99 28c-7 8 6 14-1 24',
  },
  photo: {
    shape: 'M33 45l66-14 14 68-66 14zM52 42h76v76H52z',
    detail: 'M59 49h62v50H59zM59 93l20-24 14 17 9-9 19 19',
    accent: 'M101 62a6 6 0 1 0 12 0 6 6 0 1 0-12 0M62 109h24',
  },
  map: {
    shape: 'M32 62l32-10 32 10 32-10v58l-32 10-32-10-32 10z',
    detail: 'M64 52v58M96 62v58M42 102c10-14 20 2 30-8M90 96c10 6 16-10 28-14',
    accent:
      'M80 76c-10-13-18-24-18-35a18 18 0 0 1 36 0c0 11-8 22-18 35zM74 41a6 6 0 1 0 12 0 6 6 0 1 0-12 0',
  },
  search: {
    shape: 'M96 90l7-7 25 25a5 5 0 0 1-7 7zM38 62a36 36 0 1 0 72 0 36 36 0 1 0-72 0',
    detail: 'M57 68c-8 8 3 15 17 15s25-7 17-15',
    accent: 'M65 48c-6 8 5 13-1 22M75 42c-7 10 6 18-1 30M85 48c-6 8 5 13-1 22',
  },
  mountain: {
    shape: 'M78 112l30-46 30 46zM22 112l42-68h14l42 68z',
    detail: 'M52 64l9 7 9-8 10 8 10-7M14 112h132',
    accent: 'M104 36a9 9 0 1 0 18 0 9 9 0 1 0-18 0',
  },
  alert: {
    shape: 'M38 52h84v60H38z',
    detail: 'M54 52l26-26 26 26M77 23a3 3 0 1 0 6 0 3 3 0 1 0-6 0',
    accent: 'M80 66v20M79 97a1 1 0 1 0 2 0 1 1 0 1 0-2 0',
  },
  bundleExport: { ...BUNDLE, accent: 'M80 102V78M70 87l10-10 10 10' },
  bundleRestore: { ...BUNDLE, accent: 'M80 77v24M70 92l10 10 10-10' },
  bundleFinished: { ...BUNDLE, accent: 'M67 90l9 9 18-19' },
};

export type DrawingName = keyof typeof DRAWINGS;

export function LineDrawing({ name }: { name: DrawingName }): ReactElement {
  const colors = useColors();
  const { shape, detail, accent } = DRAWINGS[name];
  return (
    <Svg width={160} height={140} viewBox="0 0 160 140" aria-hidden>
      <Circle cx={80} cy={70} r={66} fill={colors.surfaceMuted} />
      <G fill="none" stroke={colors.textPrimary} strokeLinecap="round" strokeLinejoin="round">
        {shape.split(/(?=M)/).map((subpath) => (
          <Path key={subpath} d={subpath} fill={colors.surface} strokeWidth={2} />
        ))}
        <Path d={detail} strokeWidth={1.4} />
        <Path d={accent} stroke={colors.onsen} strokeWidth={2.4} />
      </G>
    </Svg>
  );
}
