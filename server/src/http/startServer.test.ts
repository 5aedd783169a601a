import { EventEmitter, once } from 'node:events';

import { Hono } from 'hono';

import { startServer } from './startServer';

it('completes a request that is in progress at close', async () => {
  const events = new EventEmitter();
  const app = new Hono().get('/', async (context) => {
    events.emit('request');
    await once(events, 'respond');
    return context.text('complete', 200, { Connection: 'close' });
  });
  const server = await startServer(app, '127.0.0.1', 0);
  const response = fetch(server.url);
  await once(events, 'request');

  const closing = server.close();
  events.emit('respond');

  expect(await (await response).text()).toBe('complete');
  await closing;
});

it('rejects when the port is in use', async () => {
  const server = await startServer(new Hono(), '127.0.0.1', 0);
  const port = Number(new URL(server.url).port);

  await expect(startServer(new Hono(), '127.0.0.1', port)).rejects.toThrow('EADDRINUSE');
  await server.close();
});
