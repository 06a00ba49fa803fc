import {useRef} from 'react';

/**
 * Returns `[ref, measureAnchor]`. The function resolves to the window rectangle
 * of the view that has `ref`, from which iPad and Mac point a popover.
 */
export function useAnchor() {
  const ref = useRef(null);
  const measureAnchor = () =>
    new Promise(resolve =>
      ref.current.measureInWindow((x, y, width, height) =>
        resolve({x, y, width, height}),
      ),
    );
  return [ref, measureAnchor];
}
