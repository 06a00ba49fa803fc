import {Alert} from 'react-native';

export const dialogs = {
  choose({title, message, buttons}) {
    return new Promise(resolve => {
      Alert.alert(
        title,
        message,
        buttons.map(button => ({
          text: button.title,
          style: button.style,
          onPress: () => resolve(button.id),
        })),
      );
    });
  },

  prompt({title, message, defaultValue, confirmTitle, keyboardType}) {
    return new Promise(resolve => {
      const buttons = [
        {text: 'Cancel', style: 'cancel', onPress: () => resolve(null)},
        // Return presses the preferred button.
        {text: confirmTitle, isPreferred: true, onPress: resolve},
      ];
      Alert.prompt(
        title,
        message,
        buttons,
        'plain-text',
        defaultValue,
        keyboardType,
      );
    });
  },
};
