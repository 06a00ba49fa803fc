import FolderOpen from 'lucide-react-native/icons/folder-open';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {COMMANDS} from '../../stores/command_table';
import {getDirectoryQualifier} from '../../utils/file_names';
import {useStores} from '../context';
import {Icon} from '../controls/icon';
import {ICON_BUTTON_STYLE} from '../controls/icon_button';
import {MenuButton} from '../controls/menu_button';
import {useAnchor} from '../controls/use_anchor';

const RECENT_ID_PREFIX = 'recent:';
const SYSTEM_IMAGES = {
  newFile: 'plus',
  open: 'folder',
  save: 'square.and.arrow.down',
  saveAs: 'square.and.arrow.down.on.square',
  reopenClosedTab: 'arrow.uturn.backward.square',
  undo: 'arrow.uturn.backward',
  redo: 'arrow.uturn.forward',
  share: 'square.and.arrow.up',
  print: 'printer',
};

function getRecentTitle(entry, recents) {
  const qualifier = getDirectoryQualifier(entry, recents.entries);
  const name = qualifier
    ? `${entry.displayName} – ${qualifier}`
    : entry.displayName;
  return recents.isUnavailable(entry) ? `${name} – Reopen this file` : name;
}

/** With `hasOutputItems`, Share and Print are here in place of the toolbar. */
export const FileMenu = observer(function FileMenu({hasOutputItems, style}) {
  const {commands, opener, recents} = useStores();
  const [anchorRef, measureAnchor] = useAnchor();

  const createItem = id => ({
    id,
    title: COMMANDS[id].title,
    systemImage: SYSTEM_IMAGES[id],
    isDisabled: !commands.isAvailable(id),
  });
  const recentItems = recents.entries.map(entry => ({
    id: RECENT_ID_PREFIX + entry.path,
    title: getRecentTitle(entry, recents),
  }));
  const recentMenu = {
    id: 'recents',
    title: 'Open Recent',
    systemImage: 'clock',
    ...(recentItems.length > 0 ? {items: recentItems} : {isDisabled: true}),
  };
  const sections = [
    [createItem('newFile'), createItem('open'), recentMenu],
    ['save', 'saveAs', 'reopenClosedTab'].map(createItem),
    ['undo', 'redo'].map(createItem),
    ...(hasOutputItems ? [['share', 'print'].map(createItem)] : []),
  ];

  async function handleSelect(id) {
    const entry = recents.entries.find(
      ({path}) => RECENT_ID_PREFIX + path === id,
    );
    if (entry) {
      opener.openRecent(entry);
    } else {
      commands.run(id, await measureAnchor());
    }
  }

  return (
    <MenuButton
      label="File"
      style={style}
      items={sections.map((items, index) => ({
        id: `section:${index}`,
        title: '',
        isInline: true,
        items,
      }))}
      onSelect={handleSelect}>
      <View ref={anchorRef} collapsable={false} style={styles.button}>
        <Icon glyph={FolderOpen} />
      </View>
    </MenuButton>
  );
});

const styles = StyleSheet.create({
  button: {...ICON_BUTTON_STYLE, height: 44, maxWidth: '100%'},
});
