import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import {
  createTestDependencies,
  createUnopenedDependencies,
  listPhotoFiles,
} from '../support/createTestDependencies';
import { pressButton, renderApp } from '../support/renderApp';

const entry = buildEntry({ lat: 33, lng: 131, photos: [{ fileName: 'a.jpg' }] });

describe('a database from a newer version', () => {
  async function renderNewerDatabase() {
    const { database, driver, fileSystem } = await createTestDependencies([entry]);
    await database.runStatement('PRAGMA user_version = 2');
    const dependencies = await createUnopenedDependencies({
      files: fileSystem.files,
      databaseBytes: driver.exportBytes(),
    });
    return renderApp({ dependencies });
  }

  test('asks for an update', async () => {
    await renderNewerDatabase();

    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });

  test('cannot be set aside', async () => {
    await renderNewerDatabase();

    expect(screen.queryByText(/^Set aside/)).toBeNull();
  });
});

describe('a corrupt database', () => {
  async function renderCorruptDatabase() {
    const { fileSystem } = await createTestDependencies([entry]);
    const databaseBytes = strToU8('not SQLite '.repeat(500));
    return renderApp({
      dependencies: await createUnopenedDependencies({ files: fileSystem.files, databaseBytes }),
    });
  }

  test('is reported and leaves the photos in place', async () => {
    const dependencies = await renderCorruptDatabase();

    expect(screen.getByText(/^Its file is damaged/)).toBeOnTheScreen();
    expect(listPhotoFiles(dependencies, 'committed')).toEqual(['a.jpg']);
  });

  test('moves to the recovery directory with its photos', async () => {
    const { fileSystem } = await renderCorruptDatabase();
    await pressButton('Set aside and start again');

    expect([...fileSystem.files.keys()]).toEqual([
      expect.stringMatching(/\/recovery\/[^/]+\/journal\/photos\/a\.jpg$/),
      expect.stringMatching(/\/recovery\/[^/]+\/journal\.db$/),
    ]);
  });

  test('gives way to an empty journal once set aside', async () => {
    await renderCorruptDatabase();
    await pressButton('Set aside and start again');

    expect(screen.getByText('No visits yet')).toBeOnTheScreen();
  });
});

test('photos without a database are reported as damage, and kept', async () => {
  const { fileSystem } = await createTestDependencies([entry]);
  const dependencies = await createUnopenedDependencies({ files: fileSystem.files });

  await renderApp({ dependencies });

  expect(screen.getByText(/^Its file is damaged/)).toBeOnTheScreen();
  expect(listPhotoFiles(dependencies, 'committed')).toEqual(['a.jpg']);
});

test('damage that only a query finds can be set aside too', async () => {
  const { database, driver } = await createTestDependencies([entry]);
  const [{ end, pageSize }] = await database.selectRows(
    `SELECT rootpage * page_size AS end, page_size AS pageSize
     FROM sqlite_schema, pragma_page_size WHERE name = 'records'`,
  );
  const databaseBytes = driver.exportBytes().fill(0, end - pageSize, end);
  await renderApp({ dependencies: await createUnopenedDependencies({ databaseBytes }) });

  await pressButton('Set aside and start again');

  expect(screen.getByText('No visits yet')).toBeOnTheScreen();
});

test('a failed start can be retried', async () => {
  const dependencies = await createUnopenedDependencies();
  dependencies.faults.injectFault('failure', 0);
  await renderApp({ dependencies });

  await pressButton('Try again');

  expect(screen.getByText('No visits yet')).toBeOnTheScreen();
});

test('the first screen does not wait for the clean-up', async () => {
  const dependencies = await createTestDependencies([entry]);
  dependencies.fileSystem.listDirectory = () => new Promise(() => {});

  await renderApp({ dependencies });

  expect(screen.getByText('竹瓦温泉')).toBeOnTheScreen();
});

test('a rendering error shows the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const dependencies = await createTestDependencies([entry]);
  dependencies.BaseMap = () => {
    throw new Error('Render failed');
  };

  await renderApp({ dependencies, url: `/records/${entry.record.id}` });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
