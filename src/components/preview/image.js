import ImageIcon from 'lucide-react-native/icons/image';
import {Text, View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../context';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {TEXT_PROPS} from './typography';

/** The placeholder of an image on a line of its own. */
export function BlockImage({tnode}) {
  const styles = useStyles();
  const altText = tnode.attributes['data-alt'];
  return (
    <View accessible role="img" aria-label={altText} style={styles.block}>
      <Icon glyph={ImageIcon} color="secondaryText" size={24} />
      <Label variant="tab" color="secondaryText" style={styles.caption}>
        {altText}
      </Label>
    </View>
  );
}

/** The placeholder of an image within text. */
export function InlineImage({tnode, style}) {
  const styles = useStyles();
  return (
    <Text
      {...TEXT_PROPS}
      style={[style, !tnode.markers.anchor && styles.inline]}>
      <View style={styles.inlineIcon}>
        <Icon glyph={ImageIcon} color="secondaryText" size={15} />
      </View>
      {tnode.data}
    </Text>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  block: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    gap: 6,
    padding: 20,
  },
  caption: {textAlign: 'center'},
  inline: {color: colors.secondaryText},
  inlineIcon: {paddingRight: 3, transform: [{translateY: 2}]},
}));
