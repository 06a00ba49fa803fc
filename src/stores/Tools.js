import {action, computed, makeObservable, observableRef} from 'mobx';
import {isPresetPair} from '../text/tools/affix_pairs';
import {AFFIX_TOOL_ID, TOOLS} from '../text/tools/catalog';
import {previewTool, runTool} from '../text/tools/run_tool';
import {describeTarget, Target} from '../text/tools/target';
import {getToolChange} from '../text/tools/tool_change';
import {ToolError} from '../text/tools/tool_error';
import {ToolMemory} from './ToolMemory';

/** The text tools sheet, and running a tool on the active tab. */
export class Tools {
  /** The tool whose form the sheet shows, or null for the list. */
  formTool = null;
  /** The time that the preview shows, in milliseconds. */
  time = 0;
  /** True if a field can take the focus without raising the software keyboard. */
  hasHardwareKeyboard = false;

  constructor(stores) {
    const {platform, workspace, panels, editor, keyboard, toast} = stores;
    Object.assign(this, {platform, workspace, panels, editor, keyboard, toast});
    this.memory = new ToolMemory(stores);
    makeObservable(this, {
      formTool: observableRef,
      time: observableRef,
      target: computed,
      sheet: computed,
      showSheet: action,
      updateTime: action,
    });
  }

  restore() {
    return this.memory.restore();
  }

  /** Null while the sheet is closed, so that typing in the editor recomputes nothing. */
  get target() {
    const tab = this.panels.isOpen('tools') ? this.workspace.activeTab : null;
    return tab?.isEditable
      ? new Target(tab, this.formTool?.scope ?? 'lines')
      : null;
  }

  /** `{subtitle, form}` while the sheet is open. `form` is null for the list. */
  get sheet() {
    const {target, formTool: tool} = this;
    if (!target) {
      return null;
    }
    const subtitle = describeTarget(target);
    if (!tool) {
      return {subtitle, form: null};
    }
    const values = this.memory.getValues(tool);
    const form = {
      tool,
      target,
      values,
      preview: previewTool(tool, target, {...values, time: this.time}),
      language: this.workspace.activeTab.language,
      recentPairs: this.memory.recentPairs,
    };
    return {subtitle, form};
  }

  /** Shows the list. */
  open() {
    this.showSheet(null);
  }

  close() {
    this.panels.close('tools');
  }

  /** Shows the tool's form, or runs a tool that has none. */
  async selectTool(id) {
    const tool = TOOLS[id];
    if (tool.hasForm) {
      this.showSheet(tool);
    } else {
      this.close();
      await this.applyTool(tool);
    }
  }

  showSheet(formTool) {
    if (!this.panels.isOpen('tools')) {
      this.hasHardwareKeyboard =
        this.platform.isDesktop ||
        (this.editor.isFocused && !this.keyboard.isVisible);
    }
    this.formTool = formTool;
    this.updateTime();
    this.panels.open('tools');
  }

  updateTime() {
    this.time = Date.now();
  }

  /** `changes` holds new values of the open form, by field name. */
  setValues(changes) {
    this.memory.setValues(this.formTool, changes);
  }

  async applyForm() {
    const form = this.submitForm();
    if (form) {
      await this.applyTool(form.tool, form.target);
    }
  }

  /** Copies what `applyForm` would write, and leaves the document alone. */
  copyResult() {
    const form = this.submitForm();
    if (!form) {
      return;
    }
    const {tool, target} = form;
    try {
      const {text} = runTool(tool, target, this.getRunValues(tool));
      this.platform.clipboard.setString(text);
      this.toast.show({message: 'Copied the result'});
    } catch (error) {
      this.showRefusal(error);
    }
  }

  /** Closes the sheet and returns its form, or returns null if that would change nothing. */
  submitForm() {
    const form = this.sheet?.form;
    if (!form || form.preview.reason) {
      return null;
    }
    this.close();
    const {tool, values, language} = form;
    if (tool.id === AFFIX_TOOL_ID && !isPresetPair(values, language)) {
      this.memory.addRecentPair(values);
    }
    return form;
  }

  getRunValues(tool) {
    return {...this.memory.getValues(tool), time: Date.now()};
  }

  async applyTool(tool, formTarget = null) {
    const tab = this.workspace.activeTab;
    if (!tab?.isEditable) {
      return;
    }
    const values = this.getRunValues(tool);
    const getTarget = () =>
      formTarget?.isCurrent(tab) ? formTarget : new Target(tab, tool.scope);
    try {
      const change = await this.editor.requestEdit(tab, () =>
        getToolChange(tool, getTarget(), values),
      );
      this.showResult(tab, change);
    } catch (error) {
      this.showRefusal(error);
    }
  }

  showRefusal(error) {
    if (!(error instanceof ToolError)) {
      throw error;
    }
    this.toast.show({message: error.message});
  }

  /** Offers Undo for as long as `document`, the tool's result, is the tab's text. */
  showResult(tab, {message, document}) {
    if (tab.document !== document) {
      this.toast.show({message, subject: tab});
      return;
    }
    const undo = () =>
      this.editor.requestEdit(tab, () =>
        tab.document === document
          ? {...tab.history.peek('undo'), keepsScrollPosition: true}
          : null,
      );
    const toast = {
      message,
      subject: tab,
      action: {title: 'Undo', onPress: undo},
    };
    this.toast.show(toast);
    const unsubscribe = tab.changes.subscribe(() => {
      unsubscribe();
      if (this.toast.current === toast) {
        this.toast.dismiss();
      }
    });
  }
}
