import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  AccessibilityInfo,
  Appearance,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import {createCloudStore} from './cloud_store';
import {createDatabase} from './database';
import {dialogs} from './dialogs';
import {createFiles} from './files';
import {createKeyboard} from './keyboard';
import {createLifecycle} from './lifecycle';
import {Menu} from './menu';
import {createMenuBar} from './menu_bar';
import {createPrinter} from './printer';
import {shareFile} from './share';
import {TextView} from './text_view';

function getLocalRootName() {
  if (Platform.isMacCatalyst) {
    return 'On My Mac';
  }
  return Platform.isPad ? 'On My iPad' : 'On My iPhone';
}

/** Returns the platform object of docs/platform.md for iPhone, iPad and Mac. */
export function createDevicePlatform() {
  const {
    SHFCloudModule,
    SHFFileModule,
    SHFMenuBarModule,
    SHFPrintModule,
    SHFShareModule,
    SHFWindowModule,
  } = NativeModules;

  return {
    TextView,
    Menu,
    files: createFiles(SHFFileModule, getLocalRootName()),
    database: createDatabase(AsyncStorage),
    cloudStore: createCloudStore(SHFCloudModule),
    menuBar: createMenuBar(SHFMenuBarModule),
    dialogs,
    printer: createPrinter(SHFPrintModule),
    shareFile: (displayName, bytes, anchor) =>
      shareFile(SHFShareModule, displayName, bytes, anchor),
    clipboard: {setString: text => Clipboard.setString(text)},
    keyboard: createKeyboard(SHFWindowModule),
    lifecycle: createLifecycle(SHFWindowModule),
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme ?? 'unspecified'),
    setTopEdgeDeferred: isDeferred =>
      SHFWindowModule.setTopEdgeDeferred(isDeferred),
    openUrl: url => Linking.openURL(url),
    announce: message => AccessibilityInfo.announceForAccessibility(message),
    isDesktop: Platform.isMacCatalyst === true,
  };
}
