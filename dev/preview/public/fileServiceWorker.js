// Answers requests for /files/… from the page's in-memory file system; see serveFiles.ts.

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith('/files/'))
    event.respondWith(requestFile(event));
});

async function requestFile({ clientId, request }) {
  const client = await self.clients.get(clientId);
  const { port1, port2 } = new MessageChannel();
  client.postMessage(request.url, [port2]);
  const { data: bytes } = await new Promise((resolve) => (port1.onmessage = resolve));
  return new Response(bytes, { status: bytes ? 200 : 204 });
}
