import type { ReactElement } from 'react';
import { Circle, G, Path, type PathProps, Svg, Text } from 'react-native-svg';

import { DISPLAY_FONT_FAMILY, useColors } from '@/shared/theme';

import type { BadgeDefinition } from '../types';
import { useStampColor } from './stampColors';
import { type LayerStyle, STAMP_DRAWINGS } from './stampDrawings';

const NUMERAL_ORNAMENTS_PATH = 'M62 156l4-4 4 4-4 4zM130 156l4-4 4 4-4 4z';

interface BadgeStampProps {
  badge: BadgeDefinition;
  size: number;
  isLocked?: boolean;
}

export function BadgeStamp({ badge, size, isLocked = false }: BadgeStampProps): ReactElement {
  const colors = useColors();
  const stampColor = useStampColor(badge.id);
  const foregroundColor = isLocked ? colors.controlBorder : stampColor;
  const backgroundColor = isLocked ? colors.background : colors.surface;
  const propsByStyle: Record<LayerStyle, PathProps> = {
    opaque: { fill: backgroundColor },
    tinted: { fill: foregroundColor, fillOpacity: 0.16 },
    solid: { fill: foregroundColor },
    line: {},
    thinLine: { strokeWidth: 1.8 },
    inverseLine: { stroke: backgroundColor, strokeWidth: 2.2 },
  };

  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <G fill="none" opacity={isLocked ? 0.65 : 1}>
        <G stroke={foregroundColor} strokeWidth={2.8} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={100} cy={100} r={96} fill={backgroundColor} strokeWidth={4.5} />
          <Circle cx={100} cy={100} r={86} strokeWidth={1.8} strokeDasharray={[4, 5]} />
          {STAMP_DRAWINGS[badge.id].map(([style, path]) => (
            <Path key={path} d={path} {...propsByStyle[style]} />
          ))}
        </G>
        <G fill={foregroundColor}>
          <Path d={NUMERAL_ORNAMENTS_PATH} />
          <Text x={100} y={170} fontFamily={DISPLAY_FONT_FAMILY} fontSize={36} textAnchor="middle">
            {badge.threshold}
          </Text>
        </G>
      </G>
    </Svg>
  );
}
