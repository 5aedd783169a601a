import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ScrollScreen, SectionLabel } from '@/shared/components';
import { FLOATING_BUTTON_CLEARANCE } from '@/shared/theme';

import { getPrefectureName, REGIONS } from '../services/prefectureNames';
import { getVisitTierColor } from '../services/visitTiers';
import type { PrefectureVisitCounts } from '../types';
import { TierSwatch } from './VisitTierLegend';

interface PrefectureListProps {
  visitCounts: PrefectureVisitCounts;
  onPressPrefecture: (prefectureCode: number) => void;
}

/** The prefecture map as a list, for screen readers and for prefectures too small to tap. */
export function PrefectureList({
  visitCounts,
  onPressPrefecture,
}: PrefectureListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen bottomPadding={FLOATING_BUTTON_CLEARANCE}>
      {REGIONS.map((region) => (
        <Fragment key={region.key}>
          <SectionLabel title={t(`prefectures.regions.${region.key}`)} />
          {region.prefectureCodes.map((code) => (
            <ListRow
              key={code}
              leading={<TierSwatch color={getVisitTierColor(visitCounts[code] ?? 0)} />}
              title={getPrefectureName(code, t)}
              detail={t('common.visitCount', { count: visitCounts[code] ?? 0 })}
              onPress={() => onPressPrefecture(code)}
            />
          ))}
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
