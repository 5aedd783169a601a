import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { openDetail } from '../support/editorActions';
import {
  enterText,
  goBack,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setDeviceLanguage(languageTag) {
  getLocales.mockReturnValue([{ languageTag }]);
}

async function switchToKorean() {
  const dependencies = await renderApp({ url: '/more' });
  await pressButton('Language');
  await pressButton('한국어', 'radio');
  await goBack();
  return dependencies;
}

function listTabLabels() {
  return screen.getAllByTestId(/^tab-/).map((tab) => tab.findByType('Text').props.children);
}

beforeEach(() => setDeviceLanguage('en-US'));

describe('check 9: after changing the language to Korean', () => {
  test('all tabs are in Korean', async () => {
    await switchToKorean();

    expect(listTabLabels()).toEqual(['기록', '검색', '지도', '앨범', '더보기']);
  });

  test('the guides are in Korean', async () => {
    await switchToKorean();
    await pressButton('입욕 가이드');

    expect(screen.getByText('술은 피하고, 물부터 한 잔')).toBeOnTheScreen();
    expect(screen.queryAllByText(/[a-z]{4}/)).toEqual([]);
  });

  test('validation messages are in Korean', async () => {
    await switchToKorean();
    await openTab('index');
    await pressButton('첫 기록 남기기');
    await pressButton('저장');

    expect(screen.getByRole('alert')).toHaveTextContent('이름을 입력해 주세요.');
  });

  test('the choice survives a restart', async () => {
    const dependencies = await switchToKorean();
    setDeviceLanguage('ja-JP');

    await restartApp(dependencies);

    expect(listTabLabels()).toContain('기록');
  });
});

test.each([
  ['zh-TW', '紀錄'],
  ['fr-FR', 'Records'],
])('a device set to %s starts with the tab %s', async (languageTag, expectedLabel) => {
  setDeviceLanguage(languageTag);
  await renderApp();

  expect(listTabLabels()).toContain(expectedLabel);
});

test('presets, prefectures and dates appear in the language of the app', async () => {
  setDeviceLanguage('ja-JP');
  await openDetail(
    buildEntry({
      kind: 'sento',
      visitedAt: '2025-05-10',
      prefectureCode: 13,
      baths: { electric: 1 },
    }),
  );

  expect(screen.root).toHaveTextContent(/2025年5月10日\(土\).*東京都.*電気風呂/);
});

test('in Spanish, a flow of 1,730 is 1.73 and stays so when edited again', async () => {
  setDeviceLanguage('es-ES');
  await openDetail(buildEntry());
  await pressButton('Editar');
  await pressButton(/^Ficha del agua:/);
  await enterText('Caudal', '1,730');
  await pressButton('Listo');
  await pressButton('Guardar');
  await pressButton('Editar');
  await pressButton('Guardar');

  expect(screen.getByText('1,73')).toBeOnTheScreen();
});
