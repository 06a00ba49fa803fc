import {reaction} from 'mobx';
import {useCallback, useEffect, useState} from 'react';
import {useStores} from '../context';

function scrollToBlock(list, {index, fraction}) {
  const layout = list.getLayout(index);
  if (layout) {
    const offset = layout.y + fraction * layout.height;
    list.scrollToOffset({offset, animated: false});
  }
}

/**
 * Keeps the FlashList in `listRef` at `preview.scrollTarget` as that changes.
 * Returns the list's `initialIndex`, and `scrollToTarget` for its first layout.
 */
export function useScrollTarget(listRef) {
  const {preview} = useStores();
  const [initialIndex] = useState(preview.scrollTarget?.index || undefined);

  const scrollToTarget = useCallback(async () => {
    const list = listRef.current;
    const index = preview.scrollTarget?.index;
    if (!list || index === undefined) {
      return;
    }
    const {startIndex, endIndex} = list.computeVisibleIndices();
    // The position of a distant block is an estimate until it is rendered.
    if (index < startIndex - 1 || index > endIndex + 1) {
      await list.scrollToIndex({index, animated: false});
    }
    if (listRef.current && preview.scrollTarget) {
      scrollToBlock(listRef.current, preview.scrollTarget);
    }
  }, [listRef, preview]);

  useEffect(() => {
    let frameId;
    const dispose = reaction(
      () => preview.scrollTarget,
      () => {
        // By the next frame the list holds the blocks that the target refers to.
        cancelAnimationFrame(frameId);
        frameId = requestAnimationFrame(scrollToTarget);
      },
    );
    return () => {
      dispose();
      cancelAnimationFrame(frameId);
    };
  }, [preview, scrollToTarget]);

  return {initialIndex, scrollToTarget};
}
