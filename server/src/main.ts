import { parseConfig } from './config';
import { createApp } from './http/createApp';
import { startServer } from './http/startServer';
import { placesFileSchema } from './placesFile';
import { readJsonFile } from './readJsonFile';
import { runCommand } from './runCommand';

function writeLog(entry: Record<string, unknown>): void {
  console.log(JSON.stringify({ time: new Date(), ...entry }));
}

runCommand(async () => {
  const config = parseConfig(process.env);
  const { places } = await readJsonFile('PLACES_FILE', config.PLACES_FILE, placesFileSchema);
  const app = createApp({
    places,
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    writeLog,
  });

  // The listeners stay registered: under npm, one Ctrl+C arrives more than once.
  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startServer(app, config.HOST, config.PORT);
  writeLog({ event: 'listening', url: server.url, placeCount: places.length });

  writeLog({ event: 'shutdown', signal: await shutdownSignal });
  await server.close();
});
