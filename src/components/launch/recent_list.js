import Clock from 'lucide-react-native/icons/clock';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Section, SectionTitle} from '../cells/section';
import {useStores} from '../context';
import {Button} from '../controls/button';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {RecentRow} from './recent_row';

export const RecentList = observer(function RecentList() {
  const {platform, recents} = useStores();
  const [isEditing, setEditing] = useState(false);
  const {entries} = recents;

  useEffect(() => {
    recents.checkEntries();
    return platform.lifecycle.onChange(
      state => state === 'active' && recents.checkEntries(),
    );
  }, [platform, recents]);

  return (
    <View>
      <View style={styles.header}>
        <SectionTitle title="Recent" />
        {entries.length > 0 && (
          <Button
            variant="text"
            title={isEditing ? 'Done' : 'Edit'}
            style={styles.editButton}
            titleStyle={styles.editTitle}
            onPress={() => setEditing(!isEditing)}
          />
        )}
      </View>
      <Section>
        {entries.map(entry => (
          <RecentRow key={entry.path} entry={entry} isEditing={isEditing} />
        ))}
        {entries.length === 0 && (
          <View style={styles.empty}>
            <Icon glyph={Clock} size={24} color="secondaryText" />
            <Label color="secondaryText" style={styles.emptyMessage}>
              Files you open will appear here.
            </Label>
          </View>
        )}
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 4,
    minHeight: 44,
  },
  editButton: {alignItems: 'flex-end', paddingBottom: 6, paddingHorizontal: 14},
  editTitle: {fontSize: 13},
  empty: {alignItems: 'center', gap: 8, padding: 28},
  emptyMessage: {textAlign: 'center'},
});
