import { Alert } from 'react-native';

import type { DialogService } from '@/lib/dependencies';

export const dialogService: DialogService = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        // Android ignores style and makes the last button the positive one.
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
