import {NativeEventEmitter} from 'react-native';

/** Listens to one event of a native module, and returns the function that stops. */
export function subscribeToModule(nativeModule, eventName, listener) {
  const emitter = new NativeEventEmitter(nativeModule);
  const subscription = emitter.addListener(eventName, listener);
  return () => subscription.remove();
}
