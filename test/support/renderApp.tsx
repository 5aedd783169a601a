import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { DependenciesProvider } from '@/lib/dependencies';

import { createTestDependencies, restartProcess } from './createTestDependencies';

/** A query can mount a component with another query; no screen nests them deeper than this. */
const FLUSH_ROUND_COUNT = 6;

/** Renders the real routes. Fake timers are enabled from here on. */
export async function renderApp({ entries, dependencies: givenDependencies, url = '/' } = {}) {
  const dependencies = givenDependencies ?? (await createTestDependencies(entries));
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <DependenciesProvider dependencies={dependencies}>{children}</DependenciesProvider>
    ),
  });
  await flushUpdates();
  return dependencies;
}

/** Ends the process without any clean-up, and renders the app on what it had stored. */
export async function restartApp(dependencies, url = '/') {
  screen.unmount();
  return renderApp({ dependencies: await restartProcess(dependencies), url });
}

/** Lets pending queries, mutations and renders finish. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

export async function emitEvent(element, eventName, ...parameters) {
  fireEvent(element, eventName, ...parameters);
  await flushUpdates();
}

export function pressButton(name, role = 'button') {
  return emitEvent(screen.getByRole(role, { name }), 'press');
}

/** Both presses arrive before the next render. */
export async function pressButtonTwice(name) {
  const { props } = screen.getByRole('button', { name });
  act(() => {
    props.onClick();
    props.onClick();
  });
  await flushUpdates();
}

export function enterText(label, text) {
  return emitEvent(screen.getByLabelText(label), 'changeText', text);
}

/** `routeName` is 'index', 'search', 'map', 'albums' or 'more'. */
export function openTab(routeName) {
  return emitEvent(screen.getByTestId(`tab-${routeName}`), 'press');
}

export async function goBack() {
  act(() => router.back());
  await flushUpdates();
}

/** The test renderer computes no layout, so a view that measures itself must be given a size. */
export function emitLayout(testId) {
  return emitEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  });
}
