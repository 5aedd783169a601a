import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FacilityKind, facilityKindSchema } from '@/lib/facilityKind';

import { Chip } from './Chip';

interface KindChipsProps {
  /** Undefined selects "All". */
  value: FacilityKind | undefined;
  onChange: (kind: FacilityKind | undefined) => void;
}

/** The kind filter; render it inside a ChipRow. */
export function KindChips({ value, onChange }: KindChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        role="radio"
        label={t('common.all')}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {facilityKindSchema.options.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          label={t(`common.kind.${kind}`)}
          isSelected={value === kind}
          onPress={() => onChange(kind)}
        />
      ))}
    </>
  );
}
