import Cloud from 'lucide-react-native/icons/cloud';
import FileX from 'lucide-react-native/icons/file-x';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {getFileErrorMessage, needsPicker} from '../../stores/file_messages';
import {createStylesHook, useStores} from '../context';
import {EmptyState} from '../controls/empty_state';

function describeTab(tab, {closer, loader, opener, saver}) {
  const {fileError} = tab;
  if (tab.hasViewError) {
    return {
      icon: FileX,
      message: "This text couldn't be shown. It is safe, and you can save it.",
      action: {title: 'Save As', onPress: () => saver.saveTabAs(tab)},
    };
  }
  if (!fileError) {
    return {
      isLoading: true,
      message: `Opening ${tab.displayName}…`,
      action: {title: 'Cancel', onPress: () => closer.closeTab(tab)},
    };
  }
  if (fileError.code === 'needs-grant') {
    return {
      icon: Cloud,
      message: `Choose ${tab.displayName} in ${tab.file.directory} once, and Sheaf can open it here too.`,
      action: {title: 'Open on this device', onPress: () => opener.pickFiles()},
    };
  }
  return {
    icon: FileX,
    message: `${getFileErrorMessage(fileError)}.`,
    action: needsPicker(fileError)
      ? {title: 'Reopen this file', onPress: () => opener.pickFiles()}
      : {title: 'Try again', onPress: () => loader.refreshTab(tab)},
  };
}

/** Covers the text pane while the tab has no text to show. */
export const TabPlaceholder = observer(function TabPlaceholder({tab}) {
  const styles = useStyles();
  return <EmptyState {...describeTab(tab, useStores())} style={styles.cover} />;
});

const useStyles = createStylesHook(({colors}) => ({
  cover: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
}));
