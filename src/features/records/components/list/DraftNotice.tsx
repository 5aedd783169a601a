import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { useDrafts } from '../../hooks/recordQueryHooks';
import { useDiscardDraft } from '../../hooks/useDiscardDraft';

/** Offers the newest draft; the next one follows when it has been saved or discarded. */
export function DraftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const requestDiscard = useDiscardDraft();
  const draft = useDrafts().data?.[0];
  if (draft === undefined) return null;

  const name = draft.name.trim();
  return (
    <Notice
      message={name === '' ? t('records.draft.unnamed') : t('records.draft.named', { name })}
      style={styles.notice}
    >
      <Button
        variant="destructive"
        label={t('common.discard')}
        onPress={() => requestDiscard(draft.id)}
      />
      <Button
        variant="text"
        label={t('records.draft.continue')}
        onPress={() =>
          router.navigate({ pathname: '/records/[id]/edit', params: { id: draft.id } })
        }
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
