import {FlashList} from '@shopify/flash-list';
import {useCallback, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../context';
import {HtmlProvider} from './html_provider';
import {getBlockGap, PreviewBlock} from './preview_block';
import {useScrollTarget} from './use_scroll_target';

const getBlockKey = block => String(block.key);
const getBlockType = block => block.type;

/** Renders the blocks of `outline` that are near the screen, `blockWidth` wide. */
export function BlockList({outline: {blocks, references}, blockWidth}) {
  const {scheme} = useTheme();
  const listRef = useRef(null);
  const {initialIndex, scrollToTarget} = useScrollTarget(listRef);
  const renderBlock = useCallback(
    ({item, index}) => (
      <PreviewBlock
        block={item}
        references={references}
        gap={getBlockGap(item, blocks[index - 1])}
        width={blockWidth}
      />
    ),
    [blocks, references, blockWidth],
  );
  return (
    <HtmlProvider>
      <FlashList
        ref={listRef}
        data={blocks}
        renderItem={renderBlock}
        keyExtractor={getBlockKey}
        getItemType={getBlockType}
        initialScrollIndex={initialIndex}
        onLoad={scrollToTarget}
        contentContainerStyle={styles.content}
        indicatorStyle={scheme === 'dark' ? 'white' : 'black'}
        keyboardShouldPersistTaps="handled"
      />
    </HtmlProvider>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 48, paddingTop: 24},
});
