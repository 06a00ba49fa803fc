import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useEffect, useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useIsWide, useStores} from '../context';
import {MatchRow, TabHeader, UnreadTabRow} from './result_rows';

/** New results must not be anchored to the rows of the old ones. */
const NO_SCROLL_ANCHOR = {disabled: true};

function createUnreadItems(tab) {
  return [
    {type: 'header', tab},
    {type: 'unread', tab},
  ];
}

/** Unreadable tabs come first, where a long list cannot hide them. */
function createItems({tabMatches}, unreadableTabs, loadingTabs) {
  const items = unreadableTabs.flatMap(createUnreadItems);
  for (const matches of tabMatches.filter(({count}) => count > 0)) {
    const {tab, count, firstIndex} = matches;
    items.push({type: 'header', tab, count});
    for (let index = 0; index < count; index++) {
      items.push({
        type: 'match',
        tab,
        matches,
        index,
        resultIndex: firstIndex + index,
      });
    }
  }
  return items.concat(loadingTabs.flatMap(createUnreadItems));
}

const getItemType = item => item.type;
const getItemKey = ({tab, type, index}) => `${tab.id}/${index ?? type}`;

/** The all-tabs results, in a list that is `width` wide. */
export const ResultList = observer(function ResultList({width}) {
  const {find, workspace} = useStores();
  const isWide = useIsWide();
  const listRef = useRef(null);
  const [isLoaded, setLoaded] = useState(false);
  const {results, unreadableTabs, loadingTabs, currentIndex} = find;
  const items = useMemo(
    () => createItems(results, unreadableTabs, loadingTabs),
    [results, unreadableTabs, loadingTabs],
  );
  const currentItemIndex = useMemo(
    () => items.findIndex(item => item.resultIndex === currentIndex),
    [items, currentIndex],
  );

  useEffect(() => {
    if (isLoaded && currentItemIndex !== -1) {
      const list = listRef.current;
      const {startIndex, endIndex} = list.computeVisibleIndices();
      if (currentItemIndex < startIndex || currentItemIndex >= endIndex) {
        list.scrollToIndex({index: currentItemIndex, viewPosition: 0.5});
      }
    }
  }, [isLoaded, currentItemIndex]);

  const runInText = command => () => {
    if (!isWide) {
      find.setListHidden(true);
      Keyboard.dismiss();
    }
    command();
  };

  function renderItem({item}) {
    const {type, tab, matches, index} = item;
    if (type === 'header') {
      return <TabHeader tab={tab} count={item.count} />;
    }
    return type === 'unread' ? (
      <UnreadTabRow
        tab={tab}
        onPress={runInText(() => workspace.activateTab(tab))}
      />
    ) : (
      <MatchRow
        tabMatches={matches}
        index={index}
        width={width - 2 * SCREEN_MARGIN}
        isCurrent={item.resultIndex === currentIndex}
        onPress={runInText(() => find.selectResult(matches, index))}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="always"
      keyboardDismissMode="on-drag"
      onLoad={() => setLoaded(true)}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {paddingBottom: 12, paddingHorizontal: SCREEN_MARGIN},
});
