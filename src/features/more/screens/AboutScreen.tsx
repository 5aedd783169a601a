import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ScrollScreen, Section } from '@/shared/components';
import { spacing } from '@/shared/theme';

const PRIVACY_PARAGRAPHS = ['local', 'network', 'photos', 'deviceBackup'] as const;
const CREDITS = ['places', 'boundaries', 'design'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('about.title') }} />
      <View style={styles.identity}>
        <Image source={require('../../../../assets/icon.png')} style={styles.icon} />
        <AppText variant="numeral">{t('common.wordmark')}</AppText>
        <AppText color="textSecondary" style={styles.tagline}>
          {t('about.tagline')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <Section title={t('about.privacy.title')}>
        {PRIVACY_PARAGRAPHS.map((key) => (
          <AppText key={key}>{t(`about.privacy.${key}`)}</AppText>
        ))}
      </Section>
      <Section title={t('about.credits.title')}>
        {CREDITS.map((key) => (
          <AppText key={key} variant="caption" color="textSecondary">
            {t(`about.credits.${key}`)}
          </AppText>
        ))}
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.lg },
  icon: { width: 80, height: 80, marginBottom: spacing.sm, borderRadius: 18 },
  tagline: { textAlign: 'center' },
});
