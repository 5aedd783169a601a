import { i18n } from '@/shared/i18n';

import { classifyPh, classifyTemperature, isFreeFlowingUntreated } from './classifyWater';

const translate = i18n.getFixedT('ja');

test.each([
  ['草津 万代鉱', 1.7, 94.6, '酸性', '高温泉'],
  ['別府 ひょうたん温泉', 3.1, 100.4, '弱酸性', '高温泉'],
  ['有馬 炭酸泉源', 4.3, 18.3, '弱酸性', '冷鉱泉'],
  ['天狗温泉 浅間山荘', 5.9, 8.4, '弱酸性', '冷鉱泉'],
  ['松代荘', 6.7, 43.8, '中性', '高温泉'],
  ['つつじの湯', 7.36, 38.5, '中性', '温泉'],
  ['裾花峡温泉', 7.4, 44.7, '中性', '高温泉'],
  ['渋 目洗の湯', 7.4, 50.6, '中性', '高温泉'],
  ['大町 薬師の湯', 7.6, 64.6, '弱アルカリ性', '高温泉'],
  ['戸隠神告げ温泉', 7.8, 28.2, '弱アルカリ性', '低温泉'],
  ['権堂温泉', 7.8, 36.4, '弱アルカリ性', '温泉'],
  ['おぶせ温泉', 8.37, 44.1, '弱アルカリ性', '高温泉'],
  ['野沢 ふるさとの湯', 8.5, 69.7, 'アルカリ性', '高温泉'],
  ['白樺湖温泉2号', 8.6, 31.8, 'アルカリ性', '低温泉'],
  ['白糸の湯', 8.7, 42.4, 'アルカリ性', '高温泉'],
  ['保玉湯乃華温泉', 9.0, 14.2, 'アルカリ性', '冷鉱泉'],
  ['扉温泉 桧の湯', 9.2, 41.5, 'アルカリ性', '温泉'],
])('%s (pH %d, %d °C) has its published classes', (_name, ph, sourceTempC, ...expectedLabels) => {
  expect([
    translate(`springChart.phClasses.${classifyPh(ph)}`),
    translate(`springChart.temperatureClasses.${classifyTemperature(sourceTempC)}`),
  ]).toEqual(expectedLabels);
});

test.each([
  [2.99, 'acidic'],
  [3, 'weaklyAcidic'],
  [5.99, 'weaklyAcidic'],
  [6, 'neutral'],
  [7.49, 'neutral'],
  [7.5, 'weaklyAlkaline'],
  [8.49, 'weaklyAlkaline'],
  [8.5, 'alkaline'],
])('pH %d is %s', (ph, expectedClass) => {
  expect(classifyPh(ph)).toBe(expectedClass);
});

test.each([
  [24.9, 'cold'],
  [25, 'low'],
  [33.9, 'low'],
  [34, 'warm'],
  [41.9, 'warm'],
  [42, 'high'],
])('%d °C is %s', (sourceTempC, expectedClass) => {
  expect(classifyTemperature(sourceTempC)).toBe(expectedClass);
});

test.each([
  ['no', true],
  ['unknown', false],
  ['yes', false],
])('three times no and one %s gives free-flowing: %s', (state, expectedResult) => {
  expect(isFreeFlowingUntreated(['no', 'no', 'no', state])).toBe(expectedResult);
});
