import path from 'node:path';

import type { SceneDriver } from './createSceneDriver';

const PICTURE_PATHS = ['rock-bath', 'onsen-eggs', 'steam-town'].map((name) =>
  path.join(__dirname, `../../dev/fakes/samplePictures/jpeg/${name}.jpg`),
);

export async function captureEmptyStates({
  t,
  openUrl,
  pressControl,
  captureScreen,
}: SceneDriver): Promise<void> {
  const urls = {
    records: '/',
    albums: '/albums',
    album: '/album/food',
    statistics: '/statistics',
    badges: '/badges',
    backup: '/backup',
    detail: '/records/missing',
    map: '/map',
  };
  for (const [name, url] of Object.entries(urls)) {
    await openUrl(url);
    await captureScreen(`${name}-empty`);
  }
  await pressControl(t('map.modes.pins'), 'tab');
  await captureScreen('pins-empty');
}

export async function captureRecords({
  page,
  t,
  openUrl,
  pressControl,
  enterText,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/?seed=sample');
  await captureScreen('records');
  await pressControl('鶴の湯');
  await captureScreen('detail-onsen', 3);
  await page.goBack();
  await page.getByText('サウナの梅湯').first().click();
  await captureScreen('detail-sento', 2);
  await page.goBack();
  await enterText(t('records.filterByName'), '草津の湯');
  await captureScreen('records-no-match');
}

export async function captureEditor({
  page,
  t,
  openUrl,
  pressControl,
  enterText,
  chooseFiles,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/records/new');
  await pressControl(t('editor.save'));
  await captureScreen('editor-invalid');
  await enterText(t('fields.name'), '竹瓦温泉');
  await pressControl(t('common.score', { score: 4 }), 'radio');
  await chooseFiles(t('photos.sources.library'), [...PICTURE_PATHS, __filename]);
  await pressControl(t('photos.position', { position: 2, total: 3 }));
  await pressControl(t('photos.themes.food'), 'radio');
  await pressControl(t('photos.favourite'), 'checkbox');
  await captureScreen('editor-photo');
  await pressControl(t('common.done'));
  await captureScreen('editor', 3);

  await pressControl(t('editor.setPin'));
  await captureScreen('editor-pin');
  await enterText(t('prefectures.picker.coordinates'), '33.2775, 131.5060');
  await pressControl(t('prefectures.picker.confirm'));
  await pressControl(t('springChart.title'));
  await captureScreen('editor-chart', 3);
  await pressControl(t('common.done'));
  await pressControl(t('common.kind.sento'), 'radio');
  await pressControl(t('bathKinds.jet'));
  await pressControl(t('editor.baths.other'));
  await enterText(t('editor.baths.name'), '砂湯');
  await captureScreen('editor-sento', 2);

  await openUrl('/');
  await captureScreen('records-draft');
  await pressControl(t('records.draft.continue'));
  await pressControl(t('editor.save'));
  await page.getByText(t('badges.announcement.dismiss')).waitFor();
  await captureScreen('badges-announcement');
}

export async function captureMap({
  t,
  openUrl,
  pressControl,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/map?seed=sample');
  await captureScreen('map');
  await pressControl(t('map.showList'));
  await captureScreen('map-list');
  await pressControl(t('prefectures.names.13'));
  await captureScreen('map-prefecture');
  await pressControl(t('common.close'));
  await pressControl(t('map.modes.pins'), 'tab');
  await captureScreen('pins');
  await pressControl('中乃湯');
  await captureScreen('pins-callout');
  await pressControl(t('common.close'));
  await pressControl(t('map.showList'));
  await captureScreen('pins-list');
}

export async function captureAlbums({
  t,
  openUrl,
  pressControl,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/albums?seed=sample');
  await captureScreen('albums');
  await pressControl(t('photos.themes.facility'));
  await captureScreen('album');
  await pressControl('山みず木');
  await captureScreen('viewer');
}

export async function captureSearch({
  page,
  t,
  openUrl,
  pressControl,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/search?seed=sample');
  await captureScreen('search');
  await pressControl('竹瓦温泉');
  await captureScreen('search-preview');

  await openUrl('/search?location=denied');
  await captureScreen('search-denied');
  await pressControl(t('prefectures.label'));
  await captureScreen('search-prefectures');
  await pressControl(t('prefectures.names.13'), 'radio');
  await captureScreen('search-region');

  for (const mode of ['empty', 'offline', 'refuse', 'slow']) {
    await openUrl(`/search?search=${mode}`);
    await captureScreen(`search-${mode}`);
  }
  await page.getByText(t('search.errors.timeout.title')).waitFor();
  await captureScreen('search-timeout');
}
