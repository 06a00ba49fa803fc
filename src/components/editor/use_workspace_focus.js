import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useStores} from '../context';
import {useFocusSuspension} from './use_focus_suspension';

/**
 * Moves the keyboard focus as panels and tabs change. `hasModalPanel` is true
 * while a sheet or a modal screen is open. Call it in an observer.
 */
export function useWorkspaceFocus(hasModalPanel) {
  const {editor, panels, platform, workspace} = useStores();
  const {activeTab} = workspace;

  useFocusSuspension(hasModalPanel);

  // The focus can also be in a field of the find bar.
  useEffect(() => {
    if (hasModalPanel) {
      Keyboard.dismiss();
    }
  }, [hasModalPanel]);

  // On a touch screen, the focus would raise the keyboard over the text.
  useEffect(() => {
    const hasOtherInput = panels.hasModalPanel || panels.isOpen('find');
    if (platform.isDesktop && !hasOtherInput) {
      editor.focus();
    }
  }, [activeTab, editor, panels, platform]);
}
