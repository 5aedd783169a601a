import { listJournalEntries } from '@/features/records';

import { enterText, pressButton, renderApp } from './renderApp';

export function openDetail(entry) {
  return renderApp({ entries: [entry], url: `/records/${entry.record.id}` });
}

/** Edits `entry`, or a new record when it is undefined. */
export function openEditor(entry) {
  return renderApp(
    entry ? { entries: [entry], url: `/records/${entry.record.id}/edit` } : { url: '/records/new' },
  );
}

/** Presses Save, and returns the journal's latest entry. */
export async function saveAndReadEntry({ database }) {
  await pressButton('Save');
  return (await listJournalEntries(database)).at(-1);
}

export function addPhotos({ imagePicker }, imageFiles) {
  imagePicker.setNextImages(imageFiles);
  return pressButton('Library');
}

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
