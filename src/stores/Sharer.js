import {changeEncoding, encodeFile} from '../text/encoding';
import {getFileName} from './Saver';

/** Uses UTF-8 if the tab's encoding lacks one of its characters. */
function encodeForSharing({document, format}) {
  try {
    return encodeFile({document, format});
  } catch (error) {
    if (error.code !== 'unmappable') {
      throw error;
    }
    return encodeFile({document, format: changeEncoding(format, 'utf8')});
  }
}

export class Sharer {
  constructor({platform, editor, toast}) {
    this.platform = platform;
    this.editor = editor;
    this.toast = toast;
  }

  /** Offers the tab's current text as a file. `anchor` is a window rectangle, or null. */
  async shareTab(tab, anchor) {
    try {
      await this.editor.flush(tab);
      const bytes = encodeForSharing(tab);
      await this.platform.shareFile(getFileName(tab), bytes, anchor);
    } catch {
      this.toast.show({message: "Couldn't share this file"});
    }
  }
}
