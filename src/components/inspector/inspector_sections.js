import FileX from 'lucide-react-native/icons/file-x';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../context';
import {EmptyState} from '../controls/empty_state';
import {CharacterSection} from './character_section';
import {CountsSection} from './counts_section';
import {FileSection} from './file_section';

export const InspectorSections = observer(function InspectorSections() {
  const tab = useStores().workspace.activeTab;
  if (!tab?.isLoaded) {
    return tab?.fileError ? (
      <EmptyState
        icon={FileX}
        message="Nothing to inspect until this file can be read."
      />
    ) : (
      <EmptyState isLoading message="Reading this file…" />
    );
  }
  return (
    <View style={styles.sections}>
      <CharacterSection tab={tab} />
      <FileSection tab={tab} />
      <CountsSection />
    </View>
  );
});

const styles = StyleSheet.create({
  sections: {gap: 16},
});
