import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createStylesHook,
  useIsShort,
  useIsWide,
  useStores,
} from '../components/context';
import {Button} from '../components/controls/button';
import {Label} from '../components/controls/label';
import {CommandButton} from '../components/header/command_button';
import {AppIcon} from '../components/launch/app_icon';
import {RecentList} from '../components/launch/recent_list';
import {SyncButton} from '../components/status/sync_button';
import {ToastView} from '../components/status/toast_view';
import {SCREEN_MARGIN, TOUCH_TARGET_SIZE} from '../theme/metrics';

function TopRow() {
  const styles = useStyles();
  return (
    <View style={styles.topRow}>
      <SyncButton isHiddenWhileSyncing />
      <CommandButton id="settings" />
    </View>
  );
}

function Introduction() {
  const styles = useStyles();
  const {commands} = useStores();
  return (
    <View style={styles.content}>
      <View style={styles.identity}>
        <AppIcon size={72} />
        <Label role="heading" style={styles.name}>
          Sheaf
        </Label>
        <Label color="secondaryText">Plain text, in tabs.</Label>
      </View>
      <View style={styles.actions}>
        <Button
          title="New file"
          icon={Plus}
          style={styles.action}
          onPress={() => commands.run('newFile')}
        />
        <Button
          title="Open file…"
          icon={FolderOpen}
          variant="secondary"
          style={styles.action}
          onPress={() => commands.run('open')}
        />
      </View>
    </View>
  );
}

export function LaunchScreen() {
  const styles = useStyles();
  const isWide = useIsWide();
  const hasColumns = useIsShort() && isWide;
  const insets = useSafeAreaInsets();
  const bottomPadding = {paddingBottom: insets.bottom + SCREEN_MARGIN};
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {hasColumns ? (
        <View style={styles.columns}>
          <ScrollView
            style={styles.column}
            contentContainerStyle={[bottomPadding, styles.centered]}>
            <Introduction />
          </ScrollView>
          <ScrollView
            style={styles.column}
            contentContainerStyle={bottomPadding}>
            <TopRow />
            <View style={styles.content}>
              <RecentList />
            </View>
          </ScrollView>
        </View>
      ) : (
        <ScrollView contentContainerStyle={bottomPadding}>
          <TopRow />
          <Introduction />
          <View style={styles.content}>
            <RecentList />
          </View>
        </ScrollView>
      )}
      <ToastView bottom={insets.bottom} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {backgroundColor: colors.toolbarBackground, flex: 1},
  topRow: {
    alignItems: 'center',
    flexDirection: 'row',
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
  },
  content: {
    alignSelf: 'center',
    maxWidth: 520,
    paddingHorizontal: SCREEN_MARGIN,
    width: '100%',
  },
  columns: {flex: 1, flexDirection: 'row'},
  centered: {flexGrow: 1, justifyContent: 'center'},
  column: {flex: 1},
  identity: {alignItems: 'center', gap: 4, paddingBottom: 24, paddingTop: 12},
  name: {fontSize: 28, fontWeight: '700', letterSpacing: -0.5, marginTop: 10},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  action: {flexGrow: 1, minWidth: '46%'},
}));
