import {useEffect, useRef} from 'react';
import {useStores} from '../context';

/**
 * Keeps the editor blurred while `isCovered`, and then returns the focus that
 * it took. Call it in an observer.
 */
export function useFocusSuspension(isCovered) {
  const {editor, find} = useStores();
  const needsBlur = isCovered && editor.isFocused;
  const suspension = useRef(null);

  useEffect(() => {
    if (needsBlur) {
      suspension.current = {findRequestCount: find.focusRequestCount};
      editor.blur();
    }
  }, [editor, find, needsBlur]);

  useEffect(() => {
    if (!isCovered && suspension.current) {
      // Opening Find also removes a cover, and its field keeps the focus.
      if (find.focusRequestCount === suspension.current.findRequestCount) {
        editor.focus();
      }
      suspension.current = null;
    }
  }, [editor, find, isCovered]);
}
