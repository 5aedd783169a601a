import type { SceneDriver } from './createSceneDriver';

export async function captureMore({
  t,
  openUrl,
  pressControl,
  captureScreen,
}: SceneDriver): Promise<void> {
  const pageCounts = { more: 1, language: 1, about: 2, statistics: 2, badges: 1 };
  for (const [name, pageCount] of Object.entries(pageCounts)) {
    await openUrl(`/${name}?seed=sample`);
    await captureScreen(name, pageCount);
  }
  await pressControl(t('badges.firstRecord.name'));
  await captureScreen('badges-sheet');
}

export async function captureGuides({
  t,
  openUrl,
  pressControl,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/guides');
  await captureScreen('guides-onsen', 2);
  await pressControl(t('common.kind.sento'), 'tab');
  await captureScreen('guides-sento', 2);
  await openUrl('/guides/signs');
  await captureScreen('guides-signs', 2);
  await openUrl('/guides/questions');
  await captureScreen('guides-questions');
  await pressControl(t('guides.questions.texts.tattoo').replaceAll('\n', ''));
  await captureScreen('guides-question');
}

export async function captureBackup({
  page,
  t,
  openUrl,
  pressControl,
  chooseFiles,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/backup?seed=sample');
  await captureScreen('backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(t('backup.export.action')),
  ]);
  await captureScreen('backup-ready');

  await openUrl('/restore');
  await captureScreen('restore');
  await chooseFiles(t('backup.restore.chooseFile'), [__filename]);
  await captureScreen('restore-failed');
  await chooseFiles(t('backup.restore.chooseFile'), [await download.path()]);
  await captureScreen('restore-preview');
  await pressControl(t('backup.restore.merge.action'));
  await captureScreen('restore-finished');
}
