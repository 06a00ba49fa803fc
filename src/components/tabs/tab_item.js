import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {Platform, View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook, useStores} from '../context';
import {IconButton} from '../controls/icon_button';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

/** iOS has no trait for `tab`, so VoiceOver would not announce one as actionable. */
const TAB_ROLE = Platform.select({ios: 'button', default: 'tab'});

/** These let VoiceOver reorder tabs without dragging. */
const MOVE_ACTIONS = [
  {name: 'moveLeft', label: 'Move left'},
  {name: 'moveRight', label: 'Move right'},
];

/** `qualifier` is the directory that tells the tab from one of the same name. */
export const TabItem = observer(function TabItem({
  tab,
  qualifier,
  isActive,
  maxWidth,
}) {
  const styles = useStyles();
  const {closer, workspace} = useStores();
  const {displayName, isDirty} = tab;
  const name = qualifier ? `${displayName}, ${qualifier}` : displayName;

  function handleAction({nativeEvent: {actionName}}) {
    const distance = actionName === 'moveLeft' ? -1 : 1;
    workspace.moveTab(tab, workspace.tabs.indexOf(tab) + distance);
  }

  return (
    <View style={[styles.tab, isActive && styles.activeTab, {maxWidth}]}>
      <Touchable
        role={TAB_ROLE}
        aria-selected={isActive}
        aria-label={isDirty ? `${name}, unsaved changes` : name}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleAction}
        hitSlop={{top: 6, bottom: 6}}
        onPress={() => workspace.activateTab(tab)}
        style={styles.button}>
        {isDirty && <View testID="dirty-dot" style={styles.dot} />}
        <Label
          variant="tab"
          color={isActive ? 'text' : 'secondaryText'}
          isInBar
          ellipsizeMode="middle"
          selectable={false}
          style={styles.name}>
          {displayName}
        </Label>
        {qualifier && (
          <Label
            variant="caption"
            color="secondaryText"
            isInBar
            selectable={false}
            style={styles.qualifier}>
            {qualifier}
          </Label>
        )}
      </Touchable>
      <IconButton
        icon={X}
        iconSize={14}
        color="secondaryText"
        label={`Close ${name}`}
        hitSlop={{top: 10, bottom: 10, right: 8}}
        onPress={() => closer.closeTab(tab)}
        style={styles.close}
      />
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  tab: {
    backgroundColor: colors.toolbarBackground,
    borderColor: colors.toolbarBackground,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  activeTab: {
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
  },
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control - 1,
    flexDirection: 'row',
    gap: 6,
    height: 32,
    paddingLeft: 12,
    paddingRight: 30,
  },
  dot: {backgroundColor: colors.accent, borderRadius: 4, height: 7, width: 7},
  name: {flexShrink: 1, maxWidth: 180, minWidth: 20},
  qualifier: {flexShrink: 1, maxWidth: 110},
  close: {
    borderRadius: 6,
    height: 24,
    position: 'absolute',
    right: 4,
    top: 4,
    width: 24,
  },
}));
