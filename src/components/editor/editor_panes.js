import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, useIsWide, useStores} from '../context';
import {FindResults} from '../find/find_results';
import {PreviewPane} from '../preview/preview_pane';
import {TabPlaceholder} from './tab_placeholder';
import {TextPane} from './text_pane';
import {useFocusSuspension} from './use_focus_suspension';

/**
 * The text, with the preview or the find results beside it when wide and over
 * it when narrow. The text pane stays mounted under any cover.
 */
export const EditorPanes = observer(function EditorPanes({rightInset}) {
  const styles = useStyles();
  const {find, panels, workspace} = useStores();
  const isWide = useIsWide();
  const {left: leftInset} = useSafeAreaInsets();
  const tab = workspace.activeTab;

  const hasResults = Boolean(find.isShowingResults);
  const hasPreview =
    Boolean(tab?.isEditable && tab.previewOpen) &&
    tab.language === 'markdown' &&
    (isWide || !panels.isOpen('find'));
  const isCovered = !isWide && (hasResults || hasPreview);

  useFocusSuspension(isCovered);

  const hasSidePane = isWide && (hasResults || hasPreview);
  const coverStyle = [styles.cover, {paddingLeft: leftInset}];
  return (
    <View style={styles.row}>
      <View style={styles.pane} aria-hidden={isCovered} collapsable={false}>
        <TextPane
          leftInset={leftInset}
          rightInset={hasSidePane ? 0 : rightInset}
        />
        {tab && !tab.isEditable && <TabPlaceholder key={tab.id} tab={tab} />}
      </View>
      {hasResults ? (
        <View
          style={[
            isWide ? styles.results : coverStyle,
            styles.resultsBackground,
            {paddingRight: rightInset},
          ]}>
          <FindResults />
        </View>
      ) : (
        hasPreview && (
          <View
            style={[
              isWide ? styles.preview : coverStyle,
              {paddingRight: rightInset},
            ]}>
            <PreviewPane key={tab.id} tab={tab} />
          </View>
        )
      )}
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => {
  const sidePane = {borderLeftColor: colors.border, borderLeftWidth: 1};
  return {
    row: {flex: 1, flexDirection: 'row'},
    pane: {flex: 1},
    cover: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
    preview: {...sidePane, width: '50%'},
    results: {...sidePane, maxWidth: '50%', width: 340},
    resultsBackground: {backgroundColor: colors.toolbarBackground},
  };
});
