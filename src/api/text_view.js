import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {COMMAND_NAMES, Commands, NativeEditorView} from './native_editor_view';
import {createTextStyle, encodeCommandArguments} from './text_view_messages';

const EVENT_NAMES = [
  'onEditorReady',
  'onEditorLoad',
  'onEditorChange',
  'onEditorReject',
  'onEditorFlush',
  'onEditorText',
  'onEditorSelection',
  'onEditorGeometry',
  'onEditorCommand',
  'onEditorFocus',
];

/** Every native command takes one object, since the interop layer checks the argument count. */
function createCommands(nativeRef) {
  return Object.fromEntries(
    COMMAND_NAMES.map(name => [
      name,
      (commandArguments = {}) => {
        if (nativeRef.current) {
          const encodedArguments = encodeCommandArguments(commandArguments);
          Commands[name](nativeRef.current, encodedArguments);
        }
      },
    ]),
  );
}

function createEventHandlers(props) {
  return Object.fromEntries(
    EVENT_NAMES.map(name => [name, event => props[name]?.(event.nativeEvent)]),
  );
}

/** The text view of docs/platform.md. */
export function TextView({ref, style, ...props}) {
  const nativeRef = useRef(null);
  useImperativeHandle(ref, () => createCommands(nativeRef), []);

  // The interop layer would apply `style` to both its wrapper and the native view.
  return (
    <View style={style}>
      <NativeEditorView
        ref={nativeRef}
        style={styles.editor}
        textStyle={createTextStyle(props)}
        textAccessibilityLabel={props.accessibilityLabel}
        contentInsets={props.contentInsets}
        wordWrap={props.wordWrap}
        isDark={props.colorScheme === 'dark'}
        isEditable={props.isEditable}
        canUndo={props.canUndo}
        canRedo={props.canRedo}
        onScroll={props.onScroll}
        {...createEventHandlers(props)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {flex: 1},
});
