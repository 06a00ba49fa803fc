import {codegenNativeCommands, requireNativeComponent} from 'react-native';
import Animated from 'react-native-reanimated';

export const COMMAND_NAMES = [
  'setText',
  'applyEdit',
  'flush',
  'requestText',
  'insertText',
  'setSelection',
  'scrollToCharacterIndex',
  'setDecorations',
  'focus',
  'blur',
];

// React Native's Babel preset requires this export name.
export const Commands = codegenNativeCommands({
  supportedCommands: COMMAND_NAMES,
});

// Reanimated subscribes to the tag of the component that it wraps, so this
// must be the native view itself for `onScroll` to run on the UI thread.
export const NativeEditorView = Animated.createAnimatedComponent(
  requireNativeComponent('SHFEditorView'),
);
