import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {formatCount} from '../../utils/numbers';
import {useStores} from '../context';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {ResultList} from './result_list';

const MIN_HEIGHT_FOR_BUTTON = {searching: 320, replacing: 160};

/** Above a phone's keyboard the list needs the room, unless a replacement has been typed. */
function hasRoomForButton({find, keyboard}, height) {
  const task = find.query.replacement ? 'replacing' : 'searching';
  return !keyboard.isVisible || height >= MIN_HEIGHT_FOR_BUTTON[task];
}

/** Returns the props of the pane's `EmptyState`, or null if there is a list. */
function getEmptyState(find) {
  const tabs = formatCount(find.tabs.length, 'open tab');
  const action = {title: 'Edit Search', onPress: () => find.focusField()};
  if (find.failure) {
    return {icon: CircleAlert, message: 'This search did not run.', action};
  }
  if (!find.pattern) {
    return {icon: TextSearch, message: `Type to search ${tabs}.`};
  }
  if (!find.results || (!find.hasMatches && find.loadingTabs.length > 0)) {
    return {isLoading: true, message: 'Searching…'};
  }
  return find.hasMatches || find.unreadableTabs.length > 0
    ? null
    : {icon: SearchX, message: `Nothing matches in ${tabs}.`, action};
}

/** Other criteria or tabs make a new list, without the scroll offset and rows of the old one. */
function getListKey({results, loadingTabs}) {
  const {pattern, tabMatches} = results;
  return [
    pattern.expression,
    pattern.isWholeWord,
    tabMatches.length,
    loadingTabs.length,
  ].join();
}

export const FindResults = observer(function FindResults() {
  const stores = useStores();
  const {find} = stores;
  const [layout, setLayout] = useState(null);
  const emptyState = getEmptyState(find);
  return (
    <View
      role="region"
      aria-label="Results"
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={styles.pane}>
      {emptyState ? (
        <EmptyState {...emptyState} />
      ) : (
        layout && <ResultList key={getListKey(find)} width={layout.width} />
      )}
      {find.hasMatches && hasRoomForButton(stores, layout?.height) && (
        <Button
          title="Replace all in all tabs"
          onPress={() => find.replaceAll()}
          style={styles.button}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pane: {flex: 1},
  button: {marginBottom: 12, marginHorizontal: SCREEN_MARGIN, marginTop: 8},
});
