import {DeviceEventEmitter} from 'react-native';

/** Returns `methods` with the two that `NativeEventEmitter` requires. */
export function createNativeModule(methods) {
  return {addListener() {}, removeListeners() {}, ...methods};
}

export function emitNativeEvent(eventName, body) {
  DeviceEventEmitter.emit(eventName, body);
}

export function removeNativeListeners() {
  DeviceEventEmitter.removeAllListeners();
}
