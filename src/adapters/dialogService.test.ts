import { Alert } from 'react-native';

import { dialogService } from './dialogService';

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();

function openDialog({ isDestructive = true } = {}) {
  const result = dialogService.requestConfirmation({
    title: 'Delete this record?',
    message: 'Its photos are deleted too.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive,
  });
  const [title, message, [cancelButton, confirmButton], options] = showAlert.mock.lastCall;
  return { result, title, message, cancelButton, confirmButton, options };
}

test('shows the request with the cancel button first', () => {
  expect(openDialog()).toMatchObject({
    title: 'Delete this record?',
    message: 'Its photos are deleted too.',
    cancelButton: { text: 'Cancel', style: 'cancel' },
    confirmButton: { text: 'Delete', style: 'destructive' },
  });
});

test('uses the default style when isDestructive is false', () => {
  expect(openDialog({ isDestructive: false }).confirmButton.style).toBe('default');
});

test.each([
  ['confirmButton', true],
  ['cancelButton', false],
])('%s resolves %s', async (buttonName, expected) => {
  const dialog = openDialog();

  dialog[buttonName].onPress();

  expect(await dialog.result).toBe(expected);
});

test("Android's back button resolves false", async () => {
  const { options, result } = openDialog();
  expect(options.cancelable).toBe(true);

  options.onDismiss();

  expect(await result).toBe(false);
});
