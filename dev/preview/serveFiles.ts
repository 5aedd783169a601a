import type { MemoryFileSystem } from '../fakes/createMemoryFileSystem';

export const FILE_ROOT_URI = `${location.origin}/files`;

/** Makes the file system's URIs loadable by images, as file:// URIs are on a phone. */
export async function serveFiles(fileSystem: MemoryFileSystem): Promise<void> {
  const { serviceWorker } = navigator;
  serviceWorker.onmessage = ({ data: uri, ports }) =>
    ports[0]?.postMessage(fileSystem.files.get(uri));
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller !== null) return;

  // On a first visit and after a hard reload, the worker has to claim the page.
  await new Promise((resolve) => {
    serviceWorker.oncontrollerchange = resolve;
    registration.active?.postMessage('claim');
  });
}
