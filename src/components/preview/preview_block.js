import {RenderHTMLSource} from '@native-html/render';
import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {isHiddenBlock} from '../../text/markdown/blocks';
import {renderBlockHtml} from '../../text/markdown/html';
import {BLOCK_GAP, ITEM_GAP} from './typography';

const HEADING_GAPS = {h1: 28, h2: 24, h3: 20, h4: 18, h5: 18, h6: 18};
const GAP_BELOW_HEADING = 8;
/** Keeps the number of rows on screen finite where many are empty. */
const MIN_HEIGHT = 8;
const MAX_URGENT_LINE_COUNT = 12;

/** Returns the space above `block`. `previousBlock` is undefined for the first. */
export function getBlockGap(block, previousBlock) {
  if (!previousBlock || isHiddenBlock(previousBlock)) {
    return 0;
  }
  switch (block.context.type) {
    case 'split':
      return 0;
    case 'item':
      return previousBlock.text.endsWith('\n') ? 2 * ITEM_GAP : ITEM_GAP;
    default:
      return (
        HEADING_GAPS[block.type] ??
        (previousBlock.type in HEADING_GAPS ? GAP_BELOW_HEADING : BLOCK_GAP)
      );
  }
}

/**
 * A long block updates in a background render, which yields to keystrokes. A
 * short one updates at once, in the same frame as the rows that it moves.
 */
function BlockHtml({html, isLong, width}) {
  const deferredHtml = useDeferredValue(html);
  const source = {html: isLong ? deferredHtml : html};
  return <RenderHTMLSource source={source} contentWidth={width} />;
}

export const PreviewBlock = memo(function PreviewBlock({
  block,
  references,
  gap,
  width,
}) {
  return (
    <View style={[styles.block, {paddingTop: gap, width}]}>
      {/* The key keeps a recycled row from showing the state of its previous block. */}
      <BlockHtml
        key={block.key}
        html={renderBlockHtml(block, references)}
        isLong={block.lineCount > MAX_URGENT_LINE_COUNT}
        width={width}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  block: {alignSelf: 'center', minHeight: MIN_HEIGHT},
});
