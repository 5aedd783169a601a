import type { SceneDriver } from './createSceneDriver';

export async function captureDamagedJournal({
  page,
  openUrl,
  captureScreen,
}: SceneDriver): Promise<void> {
  await openUrl('/');
  // Replaces the preview's snapshot, in idb-keyval's default store, with one that is not SQLite.
  await page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    const databaseBytes = new Uint8Array(4096).fill(1);
    transaction
      .objectStore('keyval')
      .put({ databaseBytes, files: new Map(), keyValueItems: new Map() }, 'snapshot');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
  await openUrl('/');
  await captureScreen('startup-damaged');
}
