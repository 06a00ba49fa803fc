import {Dimensions, Keyboard} from 'react-native';

/** Frames are rounded to pixels. */
const EDGE_TOLERANCE = 1;

/**
 * Returns the height that the keyboard covers at the bottom of the window.
 * `frame` is in window coordinates, or null while the keyboard is hidden.
 * A floating or undocked keyboard covers none.
 */
export function getCoveredHeight(frame, windowSize) {
  const isDocked =
    frame !== null &&
    frame.width >= windowSize.width - EDGE_TOLERANCE &&
    frame.screenY + frame.height >= windowSize.height - EDGE_TOLERANCE;
  return isDocked ? Math.max(windowSize.height - frame.screenY, 0) : 0;
}

export function createKeyboard(windowModule) {
  return {
    onChange(listener) {
      let lastFrame = null;
      function reportFrame(frame) {
        lastFrame = frame;
        listener(getCoveredHeight(frame, Dimensions.get('window')));
      }
      const subscriptions = [
        Keyboard.addListener('keyboardWillChangeFrame', event =>
          reportFrame(event.endCoordinates),
        ),
        Keyboard.addListener('keyboardWillHide', () => reportFrame(null)),
        // After a rotation, the new frame can arrive before the new window size.
        Dimensions.addEventListener('change', () => reportFrame(lastFrame)),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },

    isShiftDown: () => windowModule.isShiftDown(),
  };
}
