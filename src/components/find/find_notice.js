import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../context';
import {Chip} from '../controls/chip';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {getFailureMessage, MORE_RESULTS_MESSAGE} from './find_messages';

/** Says why the query does not run, or that the results are incomplete. */
export const FindNotice = observer(function FindNotice() {
  const {find, platform} = useStores();
  const {failure} = find;
  const message = failure
    ? getFailureMessage(find)
    : find.results?.hasMore && MORE_RESULTS_MESSAGE;

  useEffect(() => {
    if (message) {
      platform.announce(message);
    }
  }, [platform, message]);

  if (!message) {
    return null;
  }
  const color = failure ? 'danger' : 'secondaryText';
  return (
    <View style={styles.notice}>
      <Icon
        glyph={failure ? CircleAlert : Info}
        size={14}
        color={color}
        style={styles.icon}
      />
      <Label variant="caption" color={color} style={styles.message}>
        {message}
      </Label>
      {failure && failure !== 'invalid' && (
        <Chip title="Search Anyway" onPress={() => find.searchAnyway()} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 9,
    marginTop: 4,
    paddingLeft: 12,
    paddingRight: 8,
  },
  icon: {flexShrink: 0},
  message: {flexShrink: 1},
});
