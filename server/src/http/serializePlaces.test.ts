import fc from 'fast-check';

import { serializePlaces } from './serializePlaces';
import { buildPlace } from '../../test/fixtures';

it('round-trips any names through UTF-8 JSON', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', minLength: 1 })), (names) => {
      const body = serializePlaces(names.map((name) => buildPlace({ name })));

      expect(JSON.parse(body.toString()).places).toMatchObject(names.map((name) => ({ name })));
    }),
    { seed: 1010 },
  );
});

it('omits the fields that only the index uses', () => {
  const body = serializePlaces([buildPlace({ alternateNames: ['たけがわら'] })]);

  expect(body.toString()).not.toMatch(/alternateNames|municipality|prefectureCode/);
});
