import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsImportingPhotos } from '@/features/photos';
import { BottomBar, Button, Notice } from '@/shared/components';

interface SaveBarProps {
  isSaving: boolean;
  hasSaveFailed: boolean;
  onSave: () => void;
}

/** Stays visible above the keyboard. */
export function SaveBar({ isSaving, hasSaveFailed, onSave }: SaveBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isImportingPhotos = useIsImportingPhotos();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomBar>
        {hasSaveFailed && <Notice isError message={t('editor.saveFailed')} />}
        <Button
          label={t('editor.save')}
          isBusy={isSaving}
          isDisabled={isImportingPhotos}
          onPress={onSave}
        />
      </BottomBar>
    </KeyboardStickyView>
  );
}
