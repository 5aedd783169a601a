import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useDependencies } from '@/lib/dependencies';
import { BottomBar, Button, Notice } from '@/shared/components';

import type { Statistics } from '../types';
import { SHARE_IMAGE_SIZE, ShareImage } from './ShareImage';

export function ShareBar({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { captureView, shareSheet } = useDependencies();
  const imageRef = useRef<View>(null);
  const sharing = useMutation({
    mutationFn: async (view: View) =>
      shareSheet.shareFile(await captureView(view, SHARE_IMAGE_SIZE), 'image/png'),
  });

  return (
    <>
      <ShareImage ref={imageRef} totals={statistics} />
      <BottomBar>
        {sharing.isError && <Notice isError message={t('statistics.shareFailed')} />}
        <Button
          icon={Share}
          label={t('statistics.share')}
          isBusy={sharing.isPending}
          onPress={() => imageRef.current && sharing.mutate(imageRef.current)}
        />
      </BottomBar>
    </>
  );
}
