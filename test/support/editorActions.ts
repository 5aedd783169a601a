import { enterText, pressButton } from './renderApp';

export async function setPin(coordinateText) {
  await pressButton(/Set pin on map|Move pin/);
  await enterText('Latitude, longitude', coordinateText);
  await pressButton('Use this pin');
}

export async function enterChartValue(label, text) {
  await pressButton(/^Spring chart:/);
  await enterText(label, text);
  await pressButton('Done');
}

export function selectKind(label) {
  return pressButton(`Kind: ${label}`, 'radio');
}
