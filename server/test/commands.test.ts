import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ARGUMENTS = ['--import', 'tsx', join(__dirname, '../src/main.ts')];
const IMPORTER_ARGUMENTS = ['--import', 'tsx', join(__dirname, '../src/importer/main.ts')];
const SAMPLE_PLACES_PATH = join(__dirname, '../../dev/fakes/samplePlaces.json');

describe('npm run server', () => {
  it('serves the sample places until SIGTERM, then exits with code 0', async () => {
    const env = { ...process.env, PLACES_FILE: SAMPLE_PLACES_PATH, HOST: '', PORT: '0' };
    const child = spawn(process.execPath, SERVER_ARGUMENTS, { env });
    const exit = once(child, 'exit');

    try {
      const [logLine] = await once(createInterface(child.stdout), 'line');
      const response = await fetch(`${JSON.parse(logLine).url}/v1/places/region?prefectureCode=44`);
      expect(await response.text()).toContain('竹瓦温泉');
    } finally {
      child.kill('SIGTERM');
    }

    expect(await exit).toEqual([0, null]);
  });

  it('exits with code 1 and names a missing PLACES_FILE', () => {
    const env = { ...process.env, PLACES_FILE: 'missing.json' };

    expect(spawnSync(process.execPath, SERVER_ARGUMENTS, { env, encoding: 'utf8' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Cannot read PLACES_FILE missing.json'),
    });
  });
});

describe('npm run places:import', () => {
  it('exits with code 1 and prints the usage without options', () => {
    expect(spawnSync(process.execPath, IMPORTER_ARGUMENTS, { encoding: 'utf8' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--osm FILE --municipalities FILE --output FILE'),
    });
  });
});
