import Columns from 'lucide-react-native/icons/columns-2';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Redo from 'lucide-react-native/icons/redo-2';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import {observer} from 'mobx-react';
import {useStores} from '../context';
import {IconButton} from '../controls/icon_button';
import {useAnchor} from '../controls/use_anchor';

/** By command id. A button with a `panel` is active while it is open, and then closes it. */
const BUTTONS = {
  save: {icon: Save, label: 'Save'},
  undo: {icon: Undo, label: 'Undo'},
  redo: {icon: Redo, label: 'Redo'},
  find: {icon: Search, label: 'Find', panel: 'find'},
  tools: {icon: Wrench, label: 'Tools', panel: 'tools'},
  togglePreview: {
    icon: Columns,
    label: 'Preview',
    isActive: tab => tab?.previewOpen && tab.language === 'markdown',
  },
  toggleInspector: {icon: Info, label: 'Inspector', panel: 'inspector'},
  share: {icon: Share, label: 'Share', needsAnchor: true},
  print: {icon: Printer, label: 'Print'},
  settings: {icon: Settings, label: 'Settings'},
  newTab: {icon: Plus, label: 'New tab'},
};

export const CommandButton = observer(function CommandButton({id, style}) {
  const {commands, panels, workspace} = useStores();
  const [anchorRef, measureAnchor] = useAnchor();
  const {icon, label, panel, isActive, needsAnchor} = BUTTONS[id];

  async function handlePress() {
    if (panel && panels.isOpen(panel)) {
      panels.close(panel);
    } else {
      commands.run(id, needsAnchor ? await measureAnchor() : null);
    }
  }

  return (
    <IconButton
      ref={anchorRef}
      icon={icon}
      label={label}
      isActive={panel ? panels.isOpen(panel) : isActive?.(workspace.activeTab)}
      isDisabled={!commands.isAvailable(id)}
      onPress={handlePress}
      style={style}
    />
  );
});
