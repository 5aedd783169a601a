import { parseArgs } from 'node:util';

import { importPlaces } from './importPlaces';
import { runCommand } from '../runCommand';

const USAGE = 'Usage: npm run places:import -- --osm FILE --municipalities FILE --output FILE';

runCommand(async () => {
  const { osm, municipalities, output } = parseArgs({
    options: {
      osm: { type: 'string' },
      municipalities: { type: 'string' },
      output: { type: 'string' },
    },
  }).values;
  if (!osm || !municipalities || !output) throw new Error(USAGE);

  console.log(await importPlaces({ osm, municipalities, output }));
  console.log(`Wrote ${output}`);
});
