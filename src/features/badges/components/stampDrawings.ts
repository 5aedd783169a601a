import type { BadgeId } from '../types';

export type LayerStyle = 'opaque' | 'tinted' | 'solid' | 'line' | 'thinLine' | 'inverseLine';

/** An SVG path in the stamp's 200 × 200 box, inside the inner ring and above the numeral. */
type Layer = [style: LayerStyle, path: string];

function buildCirclePath(x: number, y: number, radius: number): string {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0z`;
}

const BUCKET: Layer[] = [
  ['line', 'M80 42c-8 9 7 13-1 23M100 30c-10 12 9 20-1 33M120 42c-8 9 7 13-1 23'],
  ['tinted', 'M58 84l6 40c2 6 18 10 36 10s34-4 36-10l6-40'],
  ['opaque', 'M58 84a42 11 0 1 0 84 0 42 11 0 1 0-84 0z'],
  ['thinLine', 'M68 88c12-9 52-9 64 0M74 93l3 38M90 95l1 38M106 95l-1 38M123 120l-1 11'],
  ['line', 'M61 101c12 12 66 12 78 0M63 115c12 12 62 12 74 0'],
  ['opaque', 'M108 90q12 0 22-4l4 5v29q-11 5-23 5V96z'],
  ['thinLine', 'M111 113q12 0 23-5M111 118q12 0 23-5'],
  ['thinLine', buildCirclePath(41, 92, 7) + buildCirclePath(47, 111, 4)],
  ['thinLine', buildCirclePath(158, 104, 6) + buildCirclePath(157, 84, 3.5)],
];

const ROCK_BATH: Layer[] = [
  ['solid', 'M132 42a13 13 0 1 0 14 19 13 13 0 0 1-14-19z'],
  ['tinted', 'M38 114a62 17 0 1 0 124 0 62 17 0 1 0-124 0z'],
  ['opaque', 'M130 102l5-20 15-6 13 10 5 24-16 4z'],
  ['opaque', 'M114 102l4-10 14-2 9 9-1 7zM32 114l2-16 14-6 12 8-1 8z'],
  ['opaque', 'M37 67l35 7-2 10-35-7z'],
  ['thinLine', 'M48 69l-2 10M60 72l-2 9M44 80v13M49 81v11M150 77l1 13 8 8'],
  ['thinLine', 'M72 78q9 6 9 33M70 83q5 7 5 28M68 110c-6 8 26 8 20 0M102 113q5 3 10 0t10 0'],
  ['line', 'M93 48c-10 13 9 22-1 38M108 40c-11 15 10 26-1 42'],
  ['opaque', 'M35 126l4-11 16-2 12 10-1 10-22-1zM134 133l1-13 14-7 15 4 1 9-9 6z'],
  ['opaque', 'M66 133l6-9 20-1 9 6-1 6zM100 135l5-10 19-2 11 5-1 5z'],
  ['thinLine', 'M68 44v10M63 49h10M84 32v6M81 35h6'],
];

const SNOW_MONKEY: Layer[] = [
  ['tinted', 'M58 123q3-15 16-20h52q13 5 16 20-10 4-21 0t-21 0-21 0-21 0z'],
  ['tinted', buildCirclePath(65, 80, 8) + buildCirclePath(135, 80, 8)],
  [
    'opaque',
    'M100 48c-22 0-33 15-33 33l-4 9 6 1-2 9 7-1q8 17 26 17t26-17l7 1-2-9 6-1-4-9c0-18-11-33-33-33z',
  ],
  ['tinted', 'M100 70c-12-12-32 4-16 20-2 12 6 18 16 18s18-6 16-18c16-16-4-28-16-20z'],
  ['line', 'M86 80q4 4 9 0M105 80q5 4 9 0M94 98q6 4 12 0M97.5 90l.5 1M102.5 90l-.5 1'],
  ['opaque', 'M81 57c-8 2-11-8-3-11q23-9 46 0l-2 11q-21-7-41 0z'],
  ['thinLine', 'M82 51q21-7 41 1M36 123q7 3 14 0M150 123q7 3 14 0'],
  ['thinLine', 'M58 132q10 4 21 0t21 0 21 0 21 0'],
  ['line', 'M43 86c-8 9 7 15-1 25M158 86c-8 9 7 15-1 25'],
  ['solid', buildCirclePath(62, 52, 1.5) + buildCirclePath(46, 70, 1)],
  ['solid', buildCirclePath(137, 49, 1) + buildCirclePath(152, 67, 1.5)],
];

const LOCAL_TRAIN: Layer[] = [
  ['tinted', 'M28 108l20-34 22 30v4zM130 108V92l16-24 26 40z'],
  ['thinLine', 'M42 85l6 4 6-6M139 79l7 5 6-6M100 46l-11-7 11-8 11 8zM88 31h24'],
  ['opaque', 'M70 114V62q0-16 30-16t30 16v52z'],
  ['tinted', 'M77 65h20v20H77zM103 65h20v20h-20z'],
  ['solid', 'M70 93h60v14H70zM93 54h14v3H93zM80 115h40l-3 5H83z'],
  ['inverseLine', buildCirclePath(82, 100, 3) + buildCirclePath(118, 100, 3) + 'M94 100h12'],
  ['line', 'M85 120l-13 15M115 120l13 15'],
  ['thinLine', 'M73 126h54M66 132h68M38 117h20M48 125h12M142 117h20M140 125h12'],
];

const SEA_TORII: Layer[] = [
  ['tinted', 'M82 116a18 18 0 0 1 36 0z'],
  ['thinLine', 'M100 88v5M87 92l2 4M113 92l-2 4M30 110l13-13 14 11M143 108l13-14 14 16'],
  ['solid', 'M72 64h5l-2 56h-7zM123 64h5l4 56h-7z'],
  ['opaque', 'M56 75h88v7H56zM96 66h8v9h-8zM55 55q45 7 90 0l-3 8q-42 6-84 0z'],
  ['solid', 'M50 49q50 11 100 0l-4 6q-46 8-92 0z'],
  ['line', 'M34 120q8 7 16.5 0 8 7 16.5 0 8 7 16.5 0 8 7 16.5 0'],
  ['line', 'M100 120q8 7 16.5 0 8 7 16.5 0 8 7 16.5 0 8 7 16.5 0'],
  ['thinLine', 'M58 131q8 6 17 0 8 6 17 0 8 6 16 0 8 6 17 0 8 6 17 0'],
  ['thinLine', 'M82 36q5-2 8 4 3-6 8-4M106 32q4-2 6 3 2-5 6-3'],
];

const CASTLE: Layer[] = [
  ['tinted', 'M62 115h76q3 12 12 19H50q9-7 12-19z'],
  ['thinLine', 'M58 125h84M76 116l-1 9M92 116v9M108 116v9M124 116l1 9'],
  ['thinLine', 'M68 125l-3 9M84 125l-1 9M100 125v9M116 125l1 9M132 125l3 9'],
  ['opaque', 'M66 98h68v17H66zM76 74h48v16H76zM86 51h28v15H86z'],
  ['solid', 'M52 96q12 0 23-8h50q11 8 23 8l-5 4H57zM65 72q11 0 20-7h30q9 7 20 7l-5 4H70z'],
  ['solid', 'M75 48q10-1 14-10h22q4 9 14 10l-4 4H79z'],
  ['opaque', 'M82 100q11-5 18-15 7 10 18 15z'],
  ['line', 'M89 38q-3-4 1-7M111 38q3-4-1-7M96 57v3M104 57v3M85 81v2M115 81v2'],
  ['line', 'M76 106v4M84 106v4M96 106v4M104 106v4M116 106v4M124 106v4'],
  ['thinLine', 'M34 84h26a5 5 0 0 0-5-7 8 8 0 0 0-15-1q-7 1-6 8zM30 110h22M38 117h14'],
  ['thinLine', 'M134 65h24q1-6-6-7a7 7 0 0 0-13 1q-6 0-5 6zM148 110h22M148 117h14'],
];

const MOUNT_FUJI: Layer[] = [
  ['tinted', buildCirclePath(100, 70, 27)],
  ['line', 'M100 27v8M80 32l4 7M120 32l-4 7M63 46l7 5M137 46l-7 5M54 66l10 1M146 66l-10 1'],
  ['opaque', 'M36 128q36-22 53-61l7 2 5-2 5 2 5-2q17 39 53 61z'],
  ['solid', 'M36 128q26-16 41-38l5 9 9-9 9 12 9-12 9 9 5-9q15 22 41 38z'],
  ['inverseLine', 'M88 106l-6 14M101 111v10M113 106l5 12'],
  ['opaque', 'M30 110h36a6 6 0 0 0-6-9 10 10 0 0 0-20-2q-11 0-10 11z'],
  ['opaque', 'M130 118h39q1-9-9-10a10 10 0 0 0-20 0q-11 0-10 10z'],
  ['thinLine', 'M58 135h30M96 135h10M114 135h28M144 84q5-2 8 4 3-6 8-4'],
];

const RADAR_CHART: Layer[] = [
  ['line', 'M100 30l45 26v52l-45 26-45-26V56z'],
  ['thinLine', 'M100 30v12M145 56l-8 5M145 108l-15-9M100 134v-10M55 108l9-5M55 56l17 10'],
  ['tinted', 'M100 42l37 19-7 38-30 25-36-21 8-37z'],
  ['solid', buildCirclePath(100, 42, 2) + buildCirclePath(137, 61, 2)],
  ['solid', buildCirclePath(130, 99, 2) + buildCirclePath(100, 124, 2)],
  ['solid', buildCirclePath(64, 103, 2) + buildCirclePath(72, 66, 2)],
  ['solid', 'M100 61c5 10 14 18 14 27a14 14 0 0 1-28 0c0-9 9-17 14-27z'],
  ['inverseLine', 'M92 88q0 7 7 8'],
  ['thinLine', 'M38 82q1 8 8 9-7 1-8 9-1-8-8-9 7-1 8-9zM162 82q1 8 8 9-7 1-8 9-1-8-8-9 7-1 8-9z'],
];

const BATHHOUSE: Layer[] = [
  ['opaque', 'M128 72l1-28h9l2 34z'],
  ['thinLine', 'M129 50h9M130 38c-8-9-14 2-22-4s-14-4-20-1M118 44c-7 2-10-3-17-3'],
  ['tinted', 'M52 92h96v41H52z'],
  ['opaque', 'M38 92q17-10 26-28h72q9 18 26 28z'],
  ['thinLine', 'M72 65l-9 18M81 65l-4 10M128 65l9 18M119 65l4 10'],
  ['opaque', 'M74 133V84l26-22 26 22v49z'],
  ['solid', 'M58 86c22 2 22-28 42-28s20 30 42 28l-2 6c-22 0-24-26-40-26S82 92 60 92z'],
  ['solid', 'M96 58l4-7 4 7zM78 94h44v25H78z' + buildCirclePath(100, 80, 3)],
  ['inverseLine', 'M93 100q-1 6 0 11c2-10 15-12 15-4 0 5-7 6-10 2M101 97q3 12-3 19'],
  ['inverseLine', 'M86 106v15M114 106v15'],
  ['thinLine', 'M58 102h10v16H58zM63 102v16M132 102h10v16h-10zM137 102v16M100 122v11'],
  ['line', 'M42 133h116'],
];

/** Layers are listed from back to front. */
export const STAMP_DRAWINGS: Record<BadgeId, Layer[]> = {
  first_record: BUCKET,
  records_10: ROCK_BATH,
  records_50: SNOW_MONKEY,
  prefectures_5: LOCAL_TRAIN,
  prefectures_10: SEA_TORII,
  prefectures_20: CASTLE,
  prefectures_47: MOUNT_FUJI,
  first_chart: RADAR_CHART,
  bathhouses_10: BATHHOUSE,
};
