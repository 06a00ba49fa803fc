import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, useIsWide, useStores} from '../components/context';
import {EditorPanes} from '../components/editor/editor_panes';
import {MinimalModeEdge} from '../components/editor/minimal_mode_edge';
import {useWorkspaceFocus} from '../components/editor/use_workspace_focus';
import {FindBar} from '../components/find/find_bar';
import {Toolbar} from '../components/header/toolbar';
import {InspectorPanel} from '../components/inspector/inspector_panel';
import {InspectorSheet} from '../components/inspector/inspector_sheet';
import {KeyRow} from '../components/keyboard/key_row';
import {FileBanner} from '../components/status/file_banner';
import {
  STATUS_LINE_INSET_OVERLAP,
  StatusLine,
} from '../components/status/status_line';
import {ToastView} from '../components/status/toast_view';
import {TabBar} from '../components/tabs/tab_bar';
import {ToolsSheet} from '../components/tools/tools_sheet';

/** With less room above the keyboard, as on a phone in landscape, the bars give way. */
const MIN_HEIGHT_FOR_BARS = 280;

export const EditorScreen = observer(function EditorScreen() {
  const styles = useStyles();
  const {editor, keyboard, minimalMode, panels, settings, toast, tools} =
    useStores();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isWide = useIsWide();
  const [barsHeight, setBarsHeight] = useState(0);

  const isMinimal = minimalMode.isActive;
  const hasRoom =
    !keyboard.isVisible || height - keyboard.height >= MIN_HEIGHT_FOR_BARS;
  const hasBars = !isMinimal && hasRoom;
  const {tabBarPosition} = settings.values;
  const sidePadding = {paddingLeft: insets.left, paddingRight: insets.right};
  const hasInspector = isWide && panels.isOpen('inspector');
  const hasSheet =
    panels.isOpen('tools') || (!isWide && panels.isOpen('inspector'));
  const {hasModalPanel} = panels;
  const hasStatusLine = !isMinimal && !keyboard.isVisible;
  const footerPadding = Math.max(
    keyboard.height,
    insets.bottom - (hasStatusLine ? STATUS_LINE_INSET_OVERLAP : 0),
  );
  const toastBottom = hasSheet
    ? Math.max(keyboard.height, insets.bottom)
    : footerPadding + barsHeight;

  useWorkspaceFocus(hasModalPanel);

  // An earlier toast would cover the panel's controls.
  useEffect(() => {
    if (hasModalPanel && !toast.current?.isPersistent) {
      toast.dismiss();
    }
  }, [hasModalPanel, toast]);

  return (
    <View style={styles.screen}>
      <View style={styles.main} aria-hidden={hasSheet} collapsable={false}>
        {isMinimal ? (
          <MinimalModeEdge />
        ) : (
          <View style={[styles.header, sidePadding, {paddingTop: insets.top}]}>
            {hasBars && <Toolbar />}
            {hasBars && tabBarPosition === 'top' && <TabBar />}
          </View>
        )}
        <FileBanner />
        <View style={styles.body}>
          <View style={styles.main}>
            {panels.isOpen('find') && (
              <View
                style={[
                  styles.header,
                  sidePadding,
                  hasInspector && styles.besidePanel,
                ]}>
                <FindBar />
              </View>
            )}
            <EditorPanes rightInset={hasInspector ? 0 : insets.right} />
          </View>
          {hasInspector && (
            <View style={[styles.panel, {paddingRight: insets.right}]}>
              <InspectorPanel />
            </View>
          )}
        </View>
        <View
          style={[
            (!isMinimal || keyboard.isVisible) && styles.footer,
            sidePadding,
            {paddingBottom: footerPadding},
          ]}>
          <View
            onLayout={event => setBarsHeight(event.nativeEvent.layout.height)}>
            {hasBars && tabBarPosition === 'bottom' && <TabBar />}
            {keyboard.isVisible && editor.isFocused && <KeyRow />}
            {hasStatusLine && <StatusLine />}
          </View>
        </View>
      </View>
      <ToolsSheet />
      {!isWide && <InspectorSheet />}
      {/* A tool's form has its main button at the bottom. */}
      <ToastView bottom={toastBottom} isAtTop={Boolean(tools.sheet?.form)} />
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  screen: {backgroundColor: colors.background, flex: 1},
  header: {
    backgroundColor: colors.toolbarBackground,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  body: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
  besidePanel: {paddingRight: 0},
  panel: {backgroundColor: colors.toolbarBackground, flexDirection: 'row'},
  footer: {
    backgroundColor: colors.toolbarBackground,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
