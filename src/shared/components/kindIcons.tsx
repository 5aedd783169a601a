import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { FacilityKind } from '@/lib/facilityKind';

import type { IconComponent, IconProps } from './types';

function LineIcon({
  size,
  color,
  strokeWidth = 2,
  path,
}: IconProps & { path: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Steam above a pool. */
function OnsenIcon(props: IconProps): ReactElement {
  return (
    <LineIcon
      {...props}
      path="M4 13.5c-1 .8-1.7 1.7-1.7 2.8C2.3 19 6.6 21 12 21s9.7-2 9.7-4.7c0-1.1-.7-2-1.7-2.8M8 5c-2.5 3.5 2 5.5-.4 10M12.2 3c-3 4.5 2.5 7.5-.4 13M16.4 5c-2.5 3.5 2 5.5-.4 10"
    />
  );
}

/** A split entrance curtain on its rod. */
function SentoIcon(props: IconProps): ReactElement {
  return (
    <LineIcon
      {...props}
      path="M2 4.5h20M4 4.5V20h16V4.5M9.3 14v6M14.7 14v6M8 9.5c1.3-1.5 2.7-1.5 4 0s2.7 1.5 4 0"
    />
  );
}

export const KIND_ICONS: Record<FacilityKind, IconComponent> = {
  onsen: OnsenIcon,
  sento: SentoIcon,
};
