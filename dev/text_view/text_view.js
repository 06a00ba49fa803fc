import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {postTask} from '../task_queue';
import {TextSurface} from './text_surface';

const COMMAND_NAMES = [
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

function TextViewHost({commandsRef, ref, ...props}) {
  const containerRef = useRef(null);
  const surfaceRef = useRef(null);

  useLayoutEffect(() => {
    surfaceRef.current ??= new TextSurface(containerRef.current, props);
    surfaceRef.current.setProps(props);
  });

  useLayoutEffect(
    () => () => {
      surfaceRef.current.destroy();
      surfaceRef.current = null;
    },
    [],
  );

  useImperativeHandle(commandsRef, () => {
    const createCommand = name => parameters => {
      const surface = surfaceRef.current;
      if (surface?.isReady) {
        postTask(() => surface.runCommand(name, parameters));
      }
    };
    return Object.fromEntries(
      COMMAND_NAMES.map(name => [name, createCommand(name)]),
    );
  }, []);

  return (
    <View ref={ref} style={props.style}>
      <View ref={containerRef} style={StyleSheet.absoluteFill} />
    </View>
  );
}

// Turns the object from `useAnimatedScrollHandler` into an `onScroll` function.
const AnimatedTextViewHost = Animated.createAnimatedComponent(TextViewHost);

/** `platform.TextView`, on CodeMirror. */
export function TextView({ref, ...props}) {
  return <AnimatedTextViewHost commandsRef={ref} {...props} />;
}
