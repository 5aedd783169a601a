import { useRouter } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getPrefectureName,
  PrefectureList,
  PrefectureMap,
  type PrefectureVisitCounts,
  VisitTierLegend,
} from '@/features/prefectures';
import { RecordListSheet } from '@/features/records';
import { createId } from '@/lib/createId';
import { Button } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { MapButton } from './MapButton';

export function PrefecturesView({
  visitCounts,
}: {
  visitCounts: PrefectureVisitCounts;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [isList, setIsList] = useState(false);
  const [selectedCode, setSelectedCode] = useState<number | null>(null);
  const Prefectures = isList ? PrefectureList : PrefectureMap;

  function searchPrefecture(prefectureCode: number): void {
    setSelectedCode(null);
    router.navigate({ pathname: '/search', params: { prefectureCode, requestId: createId() } });
  }

  return (
    <>
      <View style={styles.content}>
        <Prefectures visitCounts={visitCounts} onPressPrefecture={setSelectedCode} />
        <MapButton
          icon={isList ? MapIcon : List}
          label={isList ? t('map.showMap') : t('map.showList')}
          onPress={() => setIsList(!isList)}
        />
      </View>
      <View style={styles.legend}>
        <VisitTierLegend />
      </View>
      {selectedCode !== null && (
        <RecordListSheet
          title={getPrefectureName(selectedCode, t)}
          visitCount={visitCounts[selectedCode] ?? 0}
          filter={{ prefectureCode: selectedCode }}
          emptyAction={
            <Button
              variant="outlined"
              label={t('map.findBaths')}
              onPress={() => searchPrefecture(selectedCode)}
            />
          }
          onClose={() => setSelectedCode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  legend: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
