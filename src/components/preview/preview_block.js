import {RenderHTMLSource} from '@native-html/render';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {renderBlockHtml} from '../../text/markdown/html';
import {BLOCK_GAP, ITEM_GAP} from './typography';

const HEADING_GAPS = {h1: 28, h2: 24, h3: 20, h4: 18, h5: 18, h6: 18};
const GAP_BELOW_HEADING = 8;
/** Keeps the number of rows on screen finite where many are empty. */
const MIN_HEIGHT = 8;

/** Returns the space above `block`. `previousBlock` is undefined for the first. */
export function getBlockGap(block, previousBlock) {
  if (!previousBlock) {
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

export const PreviewBlock = memo(function PreviewBlock({
  block,
  references,
  gap,
  width,
}) {
  const source = {html: renderBlockHtml(block, references)};
  return (
    <View style={[styles.block, {paddingTop: gap, width}]}>
      <RenderHTMLSource source={source} contentWidth={width} />
    </View>
  );
});

const styles = StyleSheet.create({
  block: {alignSelf: 'center', minHeight: MIN_HEIGHT},
});
