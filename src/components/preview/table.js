import {TNodeChildrenRenderer, useContentWidth} from '@native-html/render';
import {ScrollView, View} from 'react-native';
import {getColumnWidths} from '../../text/markdown/table_columns';
import {createStylesHook} from '../context';
import {TABLE_FONT_SIZE} from './typography';
import {useFontScale} from './use_font_scale';

const CELL_PADDING = 10;
/** A generous mean width of a character, in em. */
const CHARACTER_WIDTH = 0.62;

function getText(tnode) {
  return tnode.data ?? tnode.children.map(getText).join('');
}

function TableRow({tnode, widths}) {
  const styles = useStyles();
  const isHeader = tnode.parent.tagName === 'thead';
  return (
    <View role="row" style={[styles.row, isHeader && styles.header]}>
      {tnode.children.map((cell, index) => (
        <View
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          style={[
            styles.cell,
            {flexGrow: widths[index], width: widths[index]},
          ]}>
          <TNodeChildrenRenderer tnode={cell} />
        </View>
      ))}
    </View>
  );
}

/** Fills the width, and scrolls sideways if its columns need more. */
export function Table({tnode}) {
  const styles = useStyles();
  const rows = tnode.children.flatMap(section => section.children);
  const widths = getColumnWidths(
    rows.map(row => row.children.map(getText)),
    {
      availableWidth: useContentWidth(),
      characterWidth: CHARACTER_WIDTH * TABLE_FONT_SIZE * useFontScale(),
      padding: 2 * CELL_PADDING,
    },
  );
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.fill}>
      <View role="table" style={styles.fill}>
        {rows.map((row, index) => (
          <TableRow key={index} tnode={row} widths={widths} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  scroller: {flexGrow: 0},
  fill: {flexGrow: 1},
  row: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
  },
  header: {backgroundColor: colors.toolbarBackground},
  cell: {paddingHorizontal: CELL_PADDING, paddingVertical: 8},
}));
