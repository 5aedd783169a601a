import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactRow, Section } from '@/shared/components';

import { bathPresetSchema } from '../../schema';
import type { Bath } from '../../types';

export function BathDetails({ baths }: { baths: Bath[] }): ReactElement | null {
  const { t } = useTranslation();
  if (baths.length === 0) return null;

  const total = baths.reduce((sum, bath) => sum + bath.count, 0);
  return (
    <Section title={t('detail.baths', { total })}>
      <View>
        {baths.map(({ id, kindLabel, count }) => {
          const preset = bathPresetSchema.safeParse(kindLabel).data;
          return (
            <FactRow key={id} label={preset ? t(`bathKinds.${preset}`) : kindLabel}>
              {String(count)}
            </FactRow>
          );
        })}
      </View>
    </Section>
  );
}
