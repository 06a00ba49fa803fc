import Braces from 'lucide-react-native/icons/braces';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Code from 'lucide-react-native/icons/code';
import File from 'lucide-react-native/icons/file';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import ListTree from 'lucide-react-native/icons/list-tree';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {getLanguageForFileName} from '../../text/languages/catalog';
import {RADIUS} from '../../theme/metrics';
import {formatRecentDate} from '../../utils/dates';
import {createStylesHook, useStores} from '../context';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {Label} from '../controls/label';
import {Touchable} from '../controls/touchable';

const LANGUAGE_ICONS = {
  plain: File,
  markdown: FileText,
  json: Braces,
  yaml: ListTree,
  html: Code,
  css: Hash,
};

export const RecentRow = observer(function RecentRow({entry, isEditing}) {
  const styles = useStyles();
  const {opener, recents} = useStores();
  const {displayName, directory, openedAt} = entry;
  const isUnavailable = recents.isUnavailable(entry);
  const glyph = isUnavailable
    ? FileQuestion
    : LANGUAGE_ICONS[getLanguageForFileName(displayName)];
  const status = isUnavailable
    ? 'Reopen this file'
    : formatRecentDate(openedAt);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${displayName}, ${directory}, ${status}`}
        onPress={() => opener.openRecent(entry)}
        style={styles.button}>
        <View style={styles.tile}>
          <Icon glyph={glyph} size={18} color="secondaryText" />
        </View>
        <View style={styles.names}>
          <Label numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {displayName}
          </Label>
          <Label
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.detail}>
            {directory}
          </Label>
        </View>
        {!isEditing && (
          <Label
            isInBar
            numberOfLines={2}
            color={isUnavailable ? 'accentText' : 'secondaryText'}
            style={[
              styles.detail,
              styles.status,
              isUnavailable && styles.reopen,
            ]}>
            {status}
          </Label>
        )}
      </Touchable>
      {isEditing && (
        <IconButton
          icon={CircleMinus}
          color="danger"
          label={`Remove ${displayName} from Recent`}
          style={styles.remove}
          onPress={() => recents.removeEntry(entry)}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  row: {alignItems: 'center', flexDirection: 'row'},
  button: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.inputBackground,
    borderRadius: RADIUS.control,
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
  names: {flex: 1, gap: 2},
  name: {fontWeight: '500'},
  detail: {fontSize: 13},
  status: {maxWidth: '38%', textAlign: 'right'},
  reopen: {fontWeight: '600'},
  remove: {marginRight: 6},
}));
