import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {useIsCompact, useIsWide, useStores} from '../context';
import {Label} from '../controls/label';
import {CommandButton} from './command_button';
import {FileMenu} from './file_menu';

const BUTTON_GAP = 2;
const OUTPUT_IDS = ['share', 'print'];
const PANEL_IDS = [
  'find',
  'tools',
  'togglePreview',
  'toggleInspector',
  ...OUTPUT_IDS,
  'settings',
];

const DocumentTitle = observer(function DocumentTitle() {
  const tab = useStores().workspace.activeTab;
  return (
    <View style={styles.title}>
      <Label role="heading" isInBar ellipsizeMode="middle" style={styles.name}>
        {tab?.displayName}
      </Label>
      <Label
        variant="caption"
        color="secondaryText"
        isInBar
        ellipsizeMode="head"
        style={styles.directory}>
        {tab?.file?.directory ?? 'Not saved yet'}
      </Label>
    </View>
  );
});

function renderButtons(ids, style) {
  return ids.map(id => <CommandButton key={id} id={id} style={style} />);
}

export function Toolbar() {
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  if (isWide) {
    return (
      <View role="toolbar" style={[styles.toolbar, styles.wideToolbar]}>
        <View style={styles.leading}>
          <FileMenu />
          {renderButtons(['save', 'undo', 'redo'])}
        </View>
        <DocumentTitle />
        <View style={styles.trailing}>{renderButtons(PANEL_IDS)}</View>
      </View>
    );
  }
  const ids = PANEL_IDS.filter(id => !(isCompact && OUTPUT_IDS.includes(id)));
  return (
    <View role="toolbar" style={styles.toolbar}>
      <FileMenu hasOutputItems={isCompact} style={styles.shrinkable} />
      {renderButtons(['save', ...ids], styles.shrinkable)}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 3,
  },
  wideToolbar: {gap: 12, minHeight: 48, paddingHorizontal: 8},
  shrinkable: {flexShrink: 1, width: TOUCH_TARGET_SIZE},
  leading: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: BUTTON_GAP,
    minWidth: 4 * (TOUCH_TARGET_SIZE + BUTTON_GAP),
  },
  trailing: {
    flex: 1,
    flexDirection: 'row',
    gap: BUTTON_GAP,
    justifyContent: 'flex-end',
    minWidth: PANEL_IDS.length * (TOUCH_TARGET_SIZE + BUTTON_GAP),
  },
  title: {flexShrink: 1},
  directory: {textAlign: 'center'},
  name: {fontSize: 14, fontWeight: '600', textAlign: 'center'},
});
