import {TNodeChildrenRenderer} from '@native-html/render';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {View} from 'react-native';
import {createStylesHook} from '../context';
import {Icon} from '../controls/icon';
import {Label} from '../controls/label';
import {BODY_FONT_SIZE, BODY_LINE_HEIGHT, ITEM_GAP} from './typography';
import {useFontScale} from './use_font_scale';

const MARKER_WIDTH = 27;
const TASK_ICON_SIZE = 18;

export function List({tnode}) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

function Marker({tnode}) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const {'data-marker': marker, value} = tnode.attributes;
  switch (marker) {
    case 'bullet':
      return (
        <View
          style={[styles.bullet, tnode.markers.ulNestLevel > 0 && styles.ring]}
        />
      );
    case 'number':
      return (
        <Label color="secondaryText" style={styles.number}>
          {value}.
        </Label>
      );
    case 'checked':
    case 'unchecked': {
      const isChecked = marker === 'checked';
      return (
        <View accessible role="img" aria-label={isChecked ? 'Done' : 'To do'}>
          <Icon
            glyph={isChecked ? SquareCheck : Square}
            color={isChecked ? 'accentText' : 'secondaryText'}
            size={TASK_ICON_SIZE * fontScale}
          />
        </View>
      );
    }
    default:
      return null;
  }
}

export function ListItem({tnode}) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const markerSize = {
    height: BODY_LINE_HEIGHT * fontScale,
    minWidth: MARKER_WIDTH * fontScale,
  };
  return (
    <View role="listitem" style={styles.item}>
      <View style={[styles.marker, markerSize]}>
        <Marker tnode={tnode} />
      </View>
      <View style={styles.content}>
        <TNodeChildrenRenderer tnode={tnode} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  list: {gap: ITEM_GAP},
  item: {flexDirection: 'row'},
  content: {flex: 1, gap: ITEM_GAP},
  marker: {alignItems: 'center', justifyContent: 'center', paddingRight: 8},
  bullet: {
    backgroundColor: colors.secondaryText,
    borderColor: colors.secondaryText,
    borderRadius: 3,
    borderWidth: 1,
    height: 6,
    width: 6,
  },
  ring: {backgroundColor: 'transparent'},
  number: {
    fontSize: BODY_FONT_SIZE,
    fontVariant: ['tabular-nums'],
    lineHeight: BODY_LINE_HEIGHT,
  },
}));
