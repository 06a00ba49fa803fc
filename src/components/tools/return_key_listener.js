import {StyleSheet, TextInput} from 'react-native';

/**
 * Calls `onReturn` for a hardware keyboard's Return. React Native reports that
 * key on iOS only from a focused text input, so this is an invisible one.
 */
export function ReturnKeyListener({onReturn}) {
  return (
    <TextInput
      aria-hidden
      autoFocus
      autoCorrect={false}
      blurOnSubmit={false}
      caretHidden
      showSoftInputOnFocus={false}
      value=""
      onSubmitEditing={onReturn}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {height: 1, opacity: 0, position: 'absolute', width: 1},
});
