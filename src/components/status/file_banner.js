import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getFileErrorMessage} from '../../stores/file_messages';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {createStylesHook, useStores} from '../context';
import {Chip} from '../controls/chip';
import {Label} from '../controls/label';

/** With less room for the message, the buttons move below it. */
const MIN_MESSAGE_WIDTH = 112;

function describeProblem(tab, {loader, opener, saver, toast}) {
  const resolveConflict = resolve => () => {
    toast.dismissSubject(tab);
    resolve();
  };
  if (tab?.conflict) {
    return {
      message: 'This file changed on disk.',
      actions: {
        'Keep mine': resolveConflict(() => loader.keepLocalText(tab)),
        Reload: resolveConflict(() => loader.reloadTab(tab)),
      },
    };
  }
  if (tab?.isLoaded && tab.fileError) {
    const canReopen = tab.fileError.code === 'no-access';
    return {
      message: `${getFileErrorMessage(tab.fileError)}. Your text is still here.`,
      actions: {
        ...(canReopen && {Reopen: () => opener.pickFiles()}),
        'Save As…': () => saver.saveTabAs(tab),
      },
    };
  }
  return {message: null};
}

/** Tells that the active tab's file has changed or gone, and offers the ways out. */
export const FileBanner = observer(function FileBanner() {
  const styles = useStyles();
  const stores = useStores();
  const {left, right} = useSafeAreaInsets();
  const {platform, workspace} = stores;
  const {message, actions} = describeProblem(workspace.activeTab, stores);

  useEffect(() => {
    if (message) {
      platform.announce(message);
    }
  }, [message, platform]);

  return (
    message && (
      <View
        role="alert"
        style={[
          styles.banner,
          {paddingLeft: left + SCREEN_MARGIN, paddingRight: right + 12},
        ]}>
        <Label variant="tab" style={styles.message}>
          {message}
        </Label>
        <View style={styles.actions}>
          {Object.entries(actions).map(([title, onPress]) => (
            <Chip
              key={title}
              title={title}
              onPress={onPress}
              style={styles.action}
            />
          ))}
        </View>
      </View>
    )
  );
});

const useStyles = createStylesHook(({colors}) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    justifyContent: 'flex-end',
    paddingVertical: 10,
  },
  message: {flexBasis: MIN_MESSAGE_WIDTH, flexGrow: 1, fontWeight: '400'},
  actions: {flexDirection: 'row', gap: 8},
  action: {backgroundColor: colors.surfaceBackground},
}));
