import {action, makeObservable, observableRef, reaction} from 'mobx';
import {FONTS} from '../theme/fonts';

/** Paper has its own size of type, whatever the editor's is. */
const PRINT_FONT_SIZE = 10;

const CLOSED_STATE = {
  content: null,
  layout: null,
  hasLayoutError: false,
  isPrinting: false,
};

/** The print screen, which holds a copy of the active tab's text while it is open. */
export class Printer {
  /** A print job without its header and footer options, or null until it is read. */
  content = null;
  /** `{pageCount, pageWidth, pageHeight, margin}`, or null until the system answers. */
  layout = null;
  hasLayoutError = false;
  /** True while the system's print dialog is open. */
  isPrinting = false;
  /** Identifies the latest `prepareJob`, so that an earlier one's result is dropped. */
  requestId = 0;

  constructor({platform, workspace, panels, editor, settings, toast}) {
    this.systemPrinter = platform.printer;
    this.workspace = workspace;
    this.panels = panels;
    this.editor = editor;
    this.settings = settings;
    this.toast = toast;
    makeObservable(this, {
      content: observableRef,
      layout: observableRef,
      hasLayoutError: observableRef,
      isPrinting: observableRef,
      update: action,
    });
    reaction(
      () => panels.isOpen('print'),
      isOpen => (isOpen ? this.prepareJob() : this.discardJob()),
    );
  }

  /** The `job` of `platform.printer`, or null. */
  get job() {
    const {printHeader, printFooter} = this.settings.values;
    return (
      this.content && {
        ...this.content,
        hasHeader: printHeader,
        hasFooter: printFooter,
      }
    );
  }

  get canPrint() {
    return this.content !== null && !this.isPrinting;
  }

  update(fields) {
    Object.assign(this, fields);
  }

  discardJob() {
    this.requestId++;
    this.update(CLOSED_STATE);
  }

  /** Counts pages once: the header and footer have space reserved, on or off. */
  async prepareJob() {
    this.discardJob();
    const {requestId} = this;
    const tab = this.workspace.activeTab;
    await this.editor.flush(tab);
    if (requestId !== this.requestId) {
      return;
    }
    this.update({content: this.createContent(tab)});
    const fields = await this.systemPrinter.getPageLayout(this.job).then(
      layout => ({layout}),
      () => ({hasLayoutError: true}),
    );
    if (requestId === this.requestId) {
      this.update(fields);
    }
  }

  createContent(tab) {
    const {fontFamily, tabWidth} = this.settings.values;
    return {
      title: tab.displayName,
      text: tab.document.getText(),
      fontName: FONTS[fontFamily].regular,
      fontSize: PRINT_FONT_SIZE,
      tabWidth,
    };
  }

  /** Shows the system's dialog at `anchor`, and closes the screen once it prints. */
  async printJob(anchor) {
    if (!this.canPrint) {
      return;
    }
    this.update({isPrinting: true});
    try {
      if (await this.systemPrinter.print(this.job, anchor)) {
        this.panels.close('print');
      }
    } catch {
      this.toast.show({message: "Couldn't print this file"});
    } finally {
      this.update({isPrinting: false});
    }
  }
}
