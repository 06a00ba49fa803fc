/*
 * The HTML has no `img` element and no `src` attribute, so displaying it loads
 * nothing. `data-*` attributes are the props of the preview's own renderers.
 */
import {getBlockSource} from './blocks';
import {createParser, numberListItems} from './parser';
import {removePrefix} from './prefix';
import {collapseTables} from './tables';

const TASK_MARKER = /^\[([ xX])\](\s+|$)/;

const parser = createParser();
const {escapeHtml} = parser.utils;

/** Returns the item's `data-marker`, and removes a task's brackets from its text. */
function extractMarker({meta}, firstChild, inline) {
  if (meta?.isContinuation) {
    return 'none';
  }
  const task =
    firstChild.type === 'paragraph_open' && TASK_MARKER.exec(inline.content);
  if (task) {
    inline.content = inline.content.slice(task[0].length);
    return task[1] === ' ' ? 'unchecked' : 'checked';
  }
  return meta ? 'number' : 'bullet';
}

/** A fence is open if no closing line follows its content. */
function isOpenCode({type, map, content}) {
  return (
    type === 'code_block' || content.split('\n').length === map[1] - map[0]
  );
}

/** Runs between block and inline parsing. */
function prepareBlockTokens(state) {
  const {context, isSplit} = state.env.block;
  numberListItems(state.tokens, context.numbers);
  const lastLeaf = state.tokens.findLast(token => token.nesting === 0);
  if (isSplit && lastLeaf?.tag === 'code' && isOpenCode(lastLeaf)) {
    lastLeaf.meta = {isSplit};
  }
  state.tokens = removePrefix(state.tokens, context.prefixLines.length);
  state.tokens.forEach((token, index, tokens) => {
    if (token.type === 'list_item_open') {
      const marker = extractMarker(token, tokens[index + 1], tokens[index + 2]);
      token.attrSet('data-marker', marker);
      if (token.meta?.number !== undefined) {
        token.attrSet('value', String(token.meta.number));
      }
    }
  });
}

function renderCode(tokens, index) {
  const {info, content, meta} = tokens[index];
  const attributes = [
    `data-info="${escapeHtml(info.trim())}"`,
    `data-code="${escapeHtml(content.replace(/\n$/, ''))}"`,
    meta?.isContinuation && 'data-continuation',
    meta?.isSplit && 'data-split',
  ];
  return `<pre ${attributes.filter(Boolean).join(' ')}></pre>\n`;
}

/** Runs after inline parsing. An image that fills a paragraph replaces it. */
function markFigures({tokens}) {
  tokens.forEach(({type}, index) => {
    const children =
      type === 'paragraph_open' ? tokens[index + 1].children : [];
    if (children.length === 1 && children[0].type === 'image') {
      children[0].tag = 'figure';
      tokens[index].hidden = true;
      tokens[index + 2].hidden = true;
    }
  });
}

function renderImage(tokens, index, options, environment, renderer) {
  const {children, tag} = tokens[index];
  const altText = escapeHtml(
    renderer.renderInlineAsText(children ?? [], options, environment) ||
      'Image',
  );
  return tag === 'figure'
    ? `<figure data-alt="${altText}"></figure>`
    : `<span>${altText}</span>`;
}

function renderTable(tokens, index) {
  const json = JSON.stringify(tokens[index].meta);
  return `<table data-table="${escapeHtml(json)}"></table>\n`;
}

parser.core.ruler.before('inline', 'prepare_block', prepareBlockTokens);
parser.core.ruler.push('mark_figures', markFigures);
parser.core.ruler.push('collapse_tables', collapseTables);
Object.assign(parser.renderer.rules, {
  fence: renderCode,
  code_block: renderCode,
  image: renderImage,
  table: renderTable,
});

/** Returns the HTML of `block`, whose links resolve in the document's `references`. */
export function renderBlockHtml(block, references) {
  // The parser adds the block's own definitions to the object that it receives.
  const environment = {block, references: Object.create(references)};
  return parser.render(getBlockSource(block), environment);
}
