import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Regex from 'lucide-react-native/icons/regex';
import WholeWord from 'lucide-react-native/icons/whole-word';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {useStores} from '../context';
import {Chip} from '../controls/chip';
import {IconButton} from '../controls/icon_button';

const OPTIONS = [
  {name: 'caseSensitive', label: 'Case sensitive', icon: CaseSensitive},
  {name: 'wholeWord', label: 'Whole word', icon: WholeWord},
  {name: 'regex', label: 'Regular expression', icon: Regex},
];
const HIT_SLOP = {top: 6, bottom: 6};

export const FindOptions = observer(function FindOptions({isInField}) {
  const {find} = useStores();
  return (
    <View style={styles.options}>
      {OPTIONS.map(({name, label, icon}) => (
        <IconButton
          key={name}
          icon={icon}
          label={label}
          isActive={find.query[name]}
          hitSlop={HIT_SLOP}
          onPress={() => find.updateQuery({[name]: !find.query[name]})}
          style={isInField ? styles.fieldOption : styles.option}
        />
      ))}
    </View>
  );
});

export const AllTabsChip = observer(function AllTabsChip({style}) {
  const {find} = useStores();
  const {allTabs} = find.query;
  return (
    <Chip
      title="All Tabs"
      isSelected={allTabs}
      onPress={() => find.updateQuery({allTabs: !allTabs})}
      style={style}
    />
  );
});

const styles = StyleSheet.create({
  options: {flexDirection: 'row', gap: 2},
  option: {height: 32, width: 40},
  fieldOption: {borderRadius: RADIUS.control - 2, height: 32, width: 34},
});
