import {ScrollView, View} from 'react-native';
import {createStylesHook} from '../context';
import {InspectorSections} from './inspector_sections';

export function InspectorPanel() {
  const styles = useStyles();
  return (
    <View role="complementary" aria-label="Inspector" style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}>
        <InspectorSections />
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  panel: {
    backgroundColor: colors.toolbarBackground,
    borderLeftColor: colors.border,
    borderLeftWidth: 1,
    width: 300,
  },
  content: {flexGrow: 1, paddingHorizontal: 12, paddingVertical: 16},
}));
