import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { format } from 'node:url';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

const SHUTDOWN_TIMEOUT_MS = 5000;

export interface RunningServer {
  url: string;
  /** Stops listening and waits for requests in progress, for at most SHUTDOWN_TIMEOUT_MS. */
  close(): Promise<void>;
}

/** A `port` of 0 selects a free port. */
export async function startServer(app: Hono, host: string, port: number): Promise<RunningServer> {
  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: format({ protocol: 'http', hostname: address.address, port: address.port }),
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
