import {RenderHTMLSource, useContentWidth} from '@native-html/render';
import {compareStructural} from 'mobx';
import {memo} from 'react';
import {Text, View} from 'react-native';
import {getColumnWidths} from '../../text/markdown/table_columns';
import {createStylesHook} from '../context';
import {HorizontalScroller} from './horizontal_scroller';
import {CELL_STYLES, TEXT_PROPS} from './typography';
import {useFontScale} from './use_font_scale';

const CELL_PADDING = 10;
/** A generous mean width of a character, in em. */
const CHARACTER_WIDTH = 0.62;

/** Most cells are plain text, which is many times cheaper without the HTML renderer. */
function CellContent({cell: {text, html}, kind, alignment, width}) {
  const styles = useStyles();
  if (html === null) {
    return (
      <Text
        {...TEXT_PROPS}
        selectable
        style={[styles.text, CELL_STYLES[kind], {textAlign: alignment}]}>
        {text}
      </Text>
    );
  }
  const source = {
    html: `<p class="${kind}" style="text-align:${alignment}">${html}</p>`,
  };
  return <RenderHTMLSource source={source} contentWidth={width} />;
}

/** Compared by value, so that an edit renders only the rows that it changes. */
const TableRow = memo(function TableRow({cells, isHeader, alignments, widths}) {
  const styles = useStyles();
  const kind = isHeader ? 'columnheader' : 'cell';
  return (
    <View role="row" style={[styles.row, isHeader && styles.header]}>
      {widths.map((width, index) => (
        <View
          key={index}
          role={kind}
          style={[styles.cell, {flexGrow: width, width}]}>
          <CellContent
            cell={cells[index]}
            kind={kind}
            alignment={alignments[index]}
            width={width}
          />
        </View>
      ))}
    </View>
  );
}, compareStructural);

/** Fills the width, and scrolls sideways if its columns need more. */
export function Table({tnode}) {
  const styles = useStyles();
  const {alignments, rows} = JSON.parse(tnode.attributes['data-table']);
  const widths = getColumnWidths(
    rows.map(cells => cells.map(cell => cell.text)),
    {
      availableWidth: useContentWidth(),
      characterWidth:
        CHARACTER_WIDTH * CELL_STYLES.cell.fontSize * useFontScale(),
      padding: 2 * CELL_PADDING,
    },
  );
  return (
    <HorizontalScroller>
      <View role="table" style={styles.table}>
        {rows.map((cells, index) => (
          <TableRow
            key={index}
            cells={cells}
            isHeader={index === 0}
            alignments={alignments}
            widths={widths}
          />
        ))}
      </View>
    </HorizontalScroller>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  table: {flexGrow: 1},
  row: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
  },
  header: {backgroundColor: colors.toolbarBackground},
  cell: {minHeight: 37, paddingHorizontal: CELL_PADDING, paddingVertical: 8},
  text: {color: colors.text},
}));
