import { Stack, useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useJournalMutation } from '@/lib/journalQueries';
import { BottomBar, Button, Notice, QueryContent, ScrollScreen } from '@/shared/components';
import { useDestructiveConfirmation } from '@/shared/hooks/useDestructiveConfirmation';
import { spacing } from '@/shared/theme';

import { EntryDetails } from '../components/detail/EntryDetails';
import { MissingRecord } from '../components/MissingRecord';
import { useJournalEntry } from '../hooks/recordQueryHooks';
import { deleteRecord } from '../services/recordWrites';
import type { JournalEntry } from '../types';

export function RecordDetailScreen({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const entryQuery = useJournalEntry(recordId);
  const deletion = useJournalMutation(deleteRecord);
  const requestConfirmation = useDestructiveConfirmation();
  const params = { id: recordId };

  async function requestDeletion({ record }: JournalEntry): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage', { name: record.name }),
      confirmLabel: t('detail.delete'),
    });
    if (isConfirmed) deletion.mutate(recordId, { onSuccess: () => router.back() });
  }

  function renderEditButton(): ReactElement {
    return (
      <Button
        variant="text"
        label={t('detail.edit')}
        onPress={() => router.navigate({ pathname: '/records/[id]/edit', params })}
      />
    );
  }

  function renderEntry(entry: JournalEntry | null): ReactElement | null {
    if (entry === null) return deletion.isIdle ? <MissingRecord /> : null;
    return (
      <>
        <ScrollScreen>
          <EntryDetails entry={entry} />
          <View style={styles.footer}>
            {deletion.isError && <Notice isError message={t('detail.deleteFailed')} />}
            <Button
              variant="destructive"
              icon={Trash}
              label={t('detail.delete')}
              isBusy={deletion.isPending}
              onPress={() => requestDeletion(entry)}
            />
          </View>
        </ScrollScreen>
        <BottomBar>
          <Button
            icon={Repeat}
            label={t('detail.visitAgain')}
            onPress={() => router.navigate({ pathname: '/records/[id]/repeat', params })}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: entryQuery.data ? renderEditButton : undefined }} />
      <QueryContent query={entryQuery}>{renderEntry}</QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingTop: spacing.xl },
});
