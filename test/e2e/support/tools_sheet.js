const {expect} = require('@playwright/test');

/** The text tools sheet of one AppPage. */
class ToolsSheet {
  constructor(app) {
    this.app = app;
    this.dialog = app.getDialog('Text Tools');
    this.preview = this.dialog.getByRole('group', {name: 'Preview'});
    this.toast = app.page.getByRole('status');
  }

  getButton(name) {
    return this.app.getButton(name, this.dialog);
  }

  getField(name) {
    return this.dialog.getByRole('textbox', {name, exact: true});
  }

  async open() {
    await expect(this.dialog).toBeHidden();
    await this.app.getButton('Tools').click();
  }

  async selectTool(title) {
    await this.open();
    await this.getButton(title).click();
  }
}

module.exports = {ToolsSheet};
