import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { useReminderReason } from '../hooks/backupQueryHooks';
import { REMINDER_INTERVAL_DAYS } from '../services/reminder';

export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const reason = useReminderReason();
  if (reason === null) return null;

  return (
    <Notice
      message={t(`backup.reminder.${reason}`, { days: REMINDER_INTERVAL_DAYS })}
      style={styles.notice}
    >
      <Button
        variant="text"
        label={t('backup.reminder.action')}
        onPress={() => router.navigate('/backup')}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
});
