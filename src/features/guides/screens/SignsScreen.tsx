import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, ScrollScreen, SectionLabel } from '@/shared/components';

import { SignRow } from '../components/SignRow';
import { SIGN_GROUPS } from '../content/signs';

export function SignsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('guides.signs.title') }} />
      <Notice message={t('guides.signs.instructions')} />
      {SIGN_GROUPS.map((group) => (
        <Fragment key={group.id}>
          <SectionLabel title={t(`guides.signs.groups.${group.id}`)} />
          {group.signs.map((sign) => (
            <SignRow key={sign.id} sign={sign} />
          ))}
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
