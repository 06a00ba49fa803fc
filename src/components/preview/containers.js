import {TNodeChildrenRenderer} from '@native-html/render';
import {View} from 'react-native';
import {createStylesHook} from '../context';
import {BLOCK_GAP} from './typography';

export function Body({tnode}) {
  const styles = useStyles();
  return (
    <View style={styles.body}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

export function Quote({tnode}) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

export function Rule() {
  const styles = useStyles();
  return <View role="separator" style={styles.rule} />;
}

const useStyles = createStylesHook(({colors}) => ({
  body: {gap: BLOCK_GAP},
  quote: {
    borderLeftColor: colors.accent,
    borderLeftWidth: 3,
    gap: 10,
    paddingLeft: 14,
  },
  rule: {backgroundColor: colors.border, height: 1, marginVertical: 10},
}));
