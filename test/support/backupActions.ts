import { openTab, pressButton } from './renderApp';
import { writeTemporaryFile } from '../../dev/fakes/createMemoryFileSystem';

/** Starts on a tab, and returns the bytes that the share sheet received. */
export async function exportFromMore({ fileSystem, shareSheet }) {
  await openTab('more');
  await pressButton(/^Backup/);
  await pressButton('Export backup');
  return fileSystem.readBytes(shareSheet.shareFile.mock.lastCall[0]);
}

/** Starts on the Restore screen. */
export function chooseFile({ documentPicker, fileSystem }, bytes, fileName = 'backup.zip') {
  documentPicker.pickDocument.mockResolvedValueOnce(
    writeTemporaryFile(fileSystem, bytes, fileName),
  );
  return pressButton('Choose backup file');
}

/** Starts on a tab. */
export async function chooseFileFromMore(dependencies, bytes, fileName) {
  await openTab('more');
  await pressButton('Restore');
  await chooseFile(dependencies, bytes, fileName);
}

/** Makes calls to the method wait until the returned function is called. */
export function suspendMethod(target, methodName) {
  const method = target[methodName];
  let resumeCalls;
  const resumption = new Promise((resolve) => (resumeCalls = resolve));
  target[methodName] = (...parameters) => resumption.then(() => method(...parameters));
  return resumeCalls;
}
