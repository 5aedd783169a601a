import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/features/settings';

import { createFakeNetworkMonitor } from '../../dev/fakes/createFakeNetworkMonitor';
import { createTestDependencies } from '../support/createTestDependencies';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const TATTOO_QUESTION = 'I have a tattoo. May I use the bath?';
const JAPANESE_TATTOO_QUESTION = /^タトゥーが\s?あります。\s?入浴できますか？$/;

async function renderInLanguage(language, url) {
  const dependencies = await createTestDependencies();
  await updateSettings(dependencies.keyValueStore, { language });
  await renderApp({ dependencies, url });
}

async function renderGuidesOffline() {
  const dependencies = await createTestDependencies();
  const networkMonitor = createFakeNetworkMonitor(true);
  await renderApp({ dependencies: { ...dependencies, networkMonitor }, url: '/guides' });
}

function listScenePathData() {
  const scenes = screen.getAllByTestId('guide-scene', { includeHiddenElements: true });
  return scenes.map((scene) =>
    scene
      .findAllByType('RNSVGPath')
      .map((path) => path.props.d)
      .join(' '),
  );
}

describe('guides', () => {
  test('opens the hot spring guide from More', async () => {
    await renderApp();
    await openTab('more');

    await pressButton('Bathing guides');

    expect(screen.getByRole('tab', { name: 'Hot spring' })).toBeSelected();
    expect(
      screen.getByRole('heading', { name: 'Step 1 of 10: Water first, no alcohol' }),
    ).toBeOnTheScreen();
  });

  test('replaces the steps when the Bathhouse tab is selected', async () => {
    await renderApp({ url: '/guides' });

    await pressButton('Bathhouse', 'tab');

    expect(
      screen.getByRole('heading', { name: 'Step 10 of 10: Finish with cold milk' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Water first, no alcohol')).toBeNull();
  });

  test('renders a distinct scene for each of the 20 steps', async () => {
    await renderApp({ url: '/guides' });
    const onsenScenes = listScenePathData();

    await pressButton('Bathhouse', 'tab');

    expect(new Set([...onsenScenes, ...listScenePathData()]).size).toBe(20);
  });

  test.each(['Hot spring', 'Bathhouse'])(
    'the %s guide covers health, tattoos and cameras',
    async (tabName) => {
      await renderApp({ url: '/guides' });

      await pressButton(tabName, 'tab');

      expect(screen.getByText(/If you feel dizzy/)).toBeOnTheScreen();
      expect(screen.getByText(/with tattoos/)).toBeOnTheScreen();
      expect(screen.getByText(/phones? or camera/)).toBeOnTheScreen();
    },
  );

  test.each([
    ['ja', '座って体を洗う'],
    ['zh-Hans', '坐着把身体洗净'],
    ['zh-Hant', '坐著把身體洗乾淨'],
    ['ko', '앉아서 몸 씻기'],
    ['es', 'Siéntate para lavarte'],
  ])('shows the steps in %s', async (language, expectedTitle) => {
    await renderInLanguage(language, '/guides');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('signs', () => {
  test('shows a sign with its reading and meaning while offline', async () => {
    await renderGuidesOffline();

    await pressButton(/Read the signs/);

    expect(screen.getByText('電気風呂')).toBeOnTheScreen();
    expect(screen.getByText('denkiburo')).toBeOnTheScreen();
    expect(screen.getByText(/Never enter with a pacemaker/)).toBeOnTheScreen();
  });

  test('translates the meaning and keeps the sign in Japanese', async () => {
    await renderInLanguage('ko', '/guides/signs');

    expect(screen.getByText('露天風呂')).toBeOnTheScreen();
    expect(screen.getByText('노천탕')).toBeOnTheScreen();
  });
});

describe('questions for staff', () => {
  test('opens a question in large Japanese while offline', async () => {
    await renderGuidesOffline();
    await pressButton(/Ask the staff/);

    await pressButton(TATTOO_QUESTION);

    expect(screen.getByText(JAPANESE_TATTOO_QUESTION)).toHaveStyle({ fontSize: 35 });
  });

  test('shows an answer in Japanese and in the app language', async () => {
    await renderInLanguage('es', '/guides/questions');

    await pressButton('¿Puedo pagar con tarjeta de crédito?');

    expect(screen.getByText('現金のみです')).toBeOnTheScreen();
    expect(screen.getByText('Solo efectivo')).toBeOnTheScreen();
  });

  test('omits the answer prompt from the request for help', async () => {
    await renderApp({ url: '/guides/questions' });

    await pressButton('I feel unwell. Could you help me?');

    expect(screen.getByText(/^具合が悪いです。/)).toBeOnTheScreen();
    expect(screen.queryByText('Please point to your answer.')).toBeNull();
  });

  test('omits the translation when the app language is Japanese', async () => {
    await renderInLanguage('ja', '/guides/questions');

    await pressButton(JAPANESE_TATTOO_QUESTION);

    expect(screen.getAllByText('はい')).toHaveLength(1);
  });

  test('returns to the list on Close', async () => {
    await renderApp({ url: '/guides/questions' });
    await pressButton(TATTOO_QUESTION);

    await pressButton('Close');

    expect(screen.queryByText(JAPANESE_TATTOO_QUESTION)).toBeNull();
    expect(screen.getByRole('button', { name: TATTOO_QUESTION })).toBeOnTheScreen();
  });
});
