/*
 * A table becomes one token whose `meta` is `{alignments, rows}`, so that the
 * preview can render each row on its own. A cell is `{text, html}`, where
 * `html` is null for text without formatting.
 */

function createCell({children}, {md, env}) {
  const {renderer, options} = md;
  const isPlain = children.every(child => child.type === 'text');
  return {
    text: children.map(child => child.content).join(''),
    html: isPlain ? null : renderer.renderInline(children, options, env),
  };
}

/** A core rule of markdown-it, which runs after inline parsing. */
export function collapseTables(state) {
  const tokens = [];
  let table = null;
  for (const token of state.tokens) {
    if (token.type === 'table_open') {
      table = new state.Token('table', 'table', 0);
      table.meta = {alignments: [], rows: []};
      tokens.push(table);
    } else if (!table) {
      tokens.push(token);
    } else if (token.type === 'th_open') {
      const alignment = token.attrGet('style')?.replace('text-align:', '');
      table.meta.alignments.push(alignment ?? 'left');
    } else if (token.type === 'tr_open') {
      table.meta.rows.push([]);
    } else if (token.type === 'inline') {
      table.meta.rows.at(-1).push(createCell(token, state));
    } else if (token.type === 'table_close') {
      table = null;
    }
  }
  state.tokens = tokens;
}
