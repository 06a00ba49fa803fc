import {action, makeObservable, observableRef, reaction} from 'mobx';
import {mergeChangedRanges} from '../text/edits';
import {isOpenableUrl} from '../text/markdown/links';
import {getBlockPosition, parseOutline} from '../text/markdown/outline';

const UPDATE_DELAY_MS = 300;
const SLICE_DURATION_MS = 10;

function getPreviewedTab({activeTab: tab}) {
  const isShown =
    tab?.previewOpen && tab.language === 'markdown' && tab.isLoaded;
  return isShown && !tab.isLarge ? tab : null;
}

/** The Markdown preview of the active tab. It holds nothing while that is closed. */
export class Preview {
  tab = null;
  /** The latest outline of `tab`, or null until its first parse ends. */
  outline = null;
  /** `{index, fraction}` in `outline`: a new object each time the editor scrolls. */
  scrollTarget = null;

  /** What changed since the latest parse started, or null. */
  changedRange = null;
  isScrollPending = false;
  updateTimer = null;
  sliceTimer = null;
  disposers = [];

  constructor({platform, workspace, toast}) {
    this.platform = platform;
    this.toast = toast;
    makeObservable(this, {
      tab: observableRef,
      outline: observableRef,
      scrollTarget: observableRef,
      setOutline: action,
    });
    reaction(
      () => getPreviewedTab(workspace),
      tab => {
        this.detachTab();
        if (tab) {
          this.attachTab(tab);
        }
      },
    );
  }

  async openLink(url) {
    if (!isOpenableUrl(url)) {
      this.toast.show({message: 'Only web and email links open from here'});
      return;
    }
    try {
      await this.platform.openUrl(url);
    } catch {
      this.toast.show({message: "Couldn't open this link"});
    }
  }

  attachTab(tab) {
    this.tab = tab;
    this.isScrollPending = true;
    this.disposers = [
      tab.changes.subscribe(({range}) => this.handleChange(range)),
      reaction(
        () => tab.firstVisibleOffset,
        () => this.followEditor(),
      ),
    ];
    this.runParse(parseOutline(tab.document));
  }

  detachTab() {
    this.disposers.forEach(dispose => dispose());
    clearTimeout(this.updateTimer);
    clearTimeout(this.sliceTimer);
    this.disposers = [];
    this.updateTimer = null;
    this.sliceTimer = null;
    this.changedRange = null;
    this.tab = null;
    this.outline = null;
    this.scrollTarget = null;
  }

  handleChange(range) {
    this.changedRange = mergeChangedRanges(this.changedRange ?? range, range);
    clearTimeout(this.updateTimer);
    this.updateTimer = setTimeout(() => {
      this.updateTimer = null;
      this.startUpdate();
    }, UPDATE_DELAY_MS);
  }

  /** Parses the changes, once typing has stopped and no other parse is running. */
  startUpdate() {
    const range = this.changedRange;
    if (range && this.updateTimer === null && this.sliceTimer === null) {
      this.changedRange = null;
      this.runParse(parseOutline(this.tab.document, this.outline, range));
    }
  }

  /** Runs the generator `steps` in slices, so that keystrokes run between them. */
  runParse(steps) {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) {
      step = steps.next();
    }
    if (step.done) {
      this.sliceTimer = null;
      this.setOutline(step.value);
      this.startUpdate();
    } else {
      this.sliceTimer = setTimeout(() => this.runParse(steps), 0);
    }
  }

  setOutline(outline) {
    this.outline = outline;
    if (this.isScrollPending) {
      this.followEditor();
    }
  }

  /** The editor's offset has a meaning only in the outline of the current text. */
  followEditor() {
    const {outline, tab} = this;
    this.isScrollPending = outline?.document !== tab.document;
    if (!this.isScrollPending) {
      this.scrollTarget = getBlockPosition(outline, tab.firstVisibleOffset);
    }
  }
}
