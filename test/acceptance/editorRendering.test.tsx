import { useController, useForm, useFormState, useWatch } from 'react-hook-form';

import { openEditor } from '../support/editorActions';
import { enterText } from '../support/renderApp';

// Every component that depends on the form calls one of these hooks on each render.
jest.mock('react-hook-form', () => {
  const actual = jest.requireActual('react-hook-form');
  const hookNames = ['useController', 'useForm', 'useFormState', 'useWatch'];
  return {
    ...actual,
    ...Object.fromEntries(hookNames.map((name) => [name, jest.fn(actual[name])])),
  };
});

test('a keystroke renders only its own field', async () => {
  await openEditor();
  // The first change also enables the guard against leaving.
  await enterText('Notes', 'H');
  jest.clearAllMocks();

  await enterText('Notes', 'Ho');

  const hookCalls = [useController, useForm, useFormState, useWatch].flatMap(
    (hook) => hook.mock.calls,
  );
  expect(new Set(hookCalls.map(([{ name }]) => name))).toEqual(new Set(['notes']));
});
