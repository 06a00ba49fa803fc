import {useEffect, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {findLineIndexAt} from '../../text/viewport';
import {clamp} from '../../utils/numbers';
import {useStores} from '../context';

const EDGE_HEIGHT = 36;
const TAP_TOLERANCE = 8;
const SCROLL_INTERVAL_MS = 50;
const POINTS_PER_SCROLLED_LINE = 12;

/** Turns a touch on the gutter into a line selection, and scrolls at the edges. */
class GutterDrag {
  height = 0;
  /** `{tab, startY, y, hasMoved}` during a touch. `y` is in the gutter's coordinates. */
  touch = null;
  /** Resolves once the touch has selected its first line. */
  started = null;
  timer = null;

  constructor({editor, navigation, platform}, scrollY) {
    this.editor = editor;
    this.navigation = navigation;
    this.keyboard = platform.keyboard;
    this.scrollY = scrollY;
  }

  getLineIndex(y) {
    const contentY = clamp(y, 0, this.height) + this.scrollY.get();
    return findLineIndexAt(this.editor.viewport, contentY);
  }

  begin(y) {
    const {viewTab: tab, viewport} = this.editor;
    if (!viewport) {
      return;
    }
    const lineIndex = this.getLineIndex(y);
    this.end();
    this.touch = {tab, startY: y, y, hasMoved: false};
    this.started = this.keyboard.isShiftDown().then(isShiftDown => {
      this.navigation.startLineSelection(tab, lineIndex, isShiftDown);
    });
    this.timer = setInterval(() => this.scrollAtEdge(), SCROLL_INTERVAL_MS);
  }

  isDragging() {
    const {viewTab, viewport} = this.editor;
    return this.touch?.hasMoved && viewport && viewTab === this.touch.tab;
  }

  move(y) {
    const {touch} = this;
    if (touch) {
      touch.y = y;
      touch.hasMoved ||= Math.abs(y - touch.startY) > TAP_TOLERANCE;
    }
    if (this.isDragging()) {
      this.extendSelection(this.getLineIndex(y));
    }
  }

  extendSelection(lineIndex) {
    const {tab} = this.touch;
    this.started.then(() =>
      this.navigation.extendLineSelection(tab, lineIndex),
    );
  }

  /** The further the touch is into an edge, the more lines each step scrolls. */
  scrollAtEdge() {
    if (!this.isDragging()) {
      return;
    }
    const {tab, y} = this.touch;
    const overshoot = y - clamp(y, EDGE_HEIGHT, this.height - EDGE_HEIGHT);
    if (overshoot !== 0) {
      const stepCount = Math.ceil(
        Math.abs(overshoot) / POINTS_PER_SCROLLED_LINE,
      );
      const edgeLineIndex = this.getLineIndex(overshoot < 0 ? 0 : this.height);
      const lineIndex = edgeLineIndex + Math.sign(overshoot) * stepCount;
      this.editor.reveal(tab.document.getLineStart(Math.max(lineIndex, 0)));
    }
    this.extendSelection(this.getLineIndex(y));
  }

  end() {
    clearInterval(this.timer);
    this.touch = null;
  }
}

export function useGutterGesture(scrollY) {
  const stores = useStores();
  const [drag] = useState(() => new GutterDrag(stores, scrollY));
  useEffect(() => () => drag.end(), [drag]);
  const [config] = useState(() => ({
    // The callbacks use the stores, so they must not become worklets.
    disableReanimated: true,
    minDistance: 0,
    onBegin: event => drag.begin(event.y),
    onUpdate: event => drag.move(event.y),
    onFinalize: () => drag.end(),
  }));
  return {
    gesture: usePanGesture(config),
    handleLayout: event => {
      drag.height = event.nativeEvent.layout.height;
    },
  };
}
