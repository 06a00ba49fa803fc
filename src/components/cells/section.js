import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {Label} from '../controls/label';

export function SectionTitle({title, style}) {
  const styles = useStyles();
  return (
    <Label
      role="heading"
      variant="heading"
      color="secondaryText"
      style={[styles.title, style]}>
      {title}
    </Label>
  );
}

/** A card with a separator between its children, under an optional `title`. */
export function Section({title, style, children}) {
  const styles = useStyles();
  return (
    <View style={style}>
      {title && <SectionTitle title={title} />}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  title: {marginBottom: 6, marginHorizontal: 14, textTransform: 'uppercase'},
  card: {
    backgroundColor: colors.surfaceBackground,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  separator: {backgroundColor: colors.border, height: 1, marginLeft: 14},
}));
