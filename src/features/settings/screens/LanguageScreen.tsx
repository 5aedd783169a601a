import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, QueryContent, ScrollScreen } from '@/shared/components';
import { languageSchema, NATIVE_LANGUAGE_NAMES } from '@/shared/i18n';

import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { getDeviceLanguage } from '../services/language';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useSettings();
  const update = useUpdateSettings();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('settings.language') }} />
      {update.isError && <Notice isError message={t('settings.saveFailed')} />}
      <QueryContent query={settingsQuery}>
        {(settings) => (
          <>
            <ListRow
              title={t('settings.deviceLanguage')}
              subtitle={NATIVE_LANGUAGE_NAMES[getDeviceLanguage()]}
              isSelected={settings.language === null}
              onPress={() => update.mutate({ language: null })}
            />
            {languageSchema.options.map((language) => (
              <ListRow
                key={language}
                title={NATIVE_LANGUAGE_NAMES[language]}
                isSelected={settings.language === language}
                onPress={() => update.mutate({ language })}
              />
            ))}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
