import {getControls} from './controls';
import {announce} from './fakes/announce';
import {createCloudStore} from './fakes/cloud_store';
import {database} from './fakes/database';
import {createFiles} from './fakes/files';
import {keepFocusOnTap} from './fakes/focus';
import {createKeyboard} from './fakes/keyboard';
import {createLifecycle} from './fakes/lifecycle';
import {preventScrollAfterLongPress} from './fakes/long_press';
import {createMenuBar} from './fakes/menu_bar';
import {dialogs} from './system/dialogs';
import {Menu} from './system/menu';
import {printer} from './system/printer';
import {shareFile} from './system/share_sheet';
import {TextView} from './text_view/text_view';

/** Resolves to the preview's implementation of docs/platform.md. */
export async function createPlatform() {
  // The device registers its fonts before launch, so no text is measured twice.
  await Promise.all([...document.fonts].map(font => font.load()));
  keepFocusOnTap();
  preventScrollAfterLongPress();
  const serverEvents = new EventSource('/api/events');

  return {
    TextView,
    Menu,
    files: createFiles(serverEvents),
    database,
    cloudStore: createCloudStore(serverEvents),
    menuBar: createMenuBar(),
    dialogs,
    printer,
    shareFile,
    clipboard: {
      setString(text) {
        navigator.clipboard.writeText(text);
      },
    },
    keyboard: createKeyboard(),
    lifecycle: createLifecycle(),
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme ?? '';
    },
    // A browser has no system gesture at the top edge to defer.
    setTopEdgeDeferred() {},
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    announce,
    isDesktop: getControls().isDesktop,
  };
}
