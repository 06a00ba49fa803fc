/*
 * The table of text tools. Every tool has:
 * - `id`, `title`, and `keywords` for the search;
 * - `scope`: see `Target`;
 * - `transform(target, values)`, which returns `{text, count}`;
 * - `describeChange(count, values)` and `describeNoChange(values)`.
 *
 * A tool with a form also has:
 * - `fields`, by the name of their value: see fields.js;
 * - `preview(target, values)`: see preview.js;
 * - `describeAction(count, values)`, the title of its button;
 * - optionally `validate(values)`, `getGrowthPerLine(values)`, and the flags
 *   `showsTime` and `hasSingleRow`, which describe its preview.
 *
 * `values` holds the value of each field, and the current `time`.
 */
import {formatCount} from '../../utils/numbers';
import {createAffixRule, describeAffixes, validateAffixes} from './affixes';
import {
  decodeBase64,
  decodeHtml,
  decodeUrl,
  encodeBase64,
  encodeHtml,
  encodeUrl,
} from './codecs';
import {createColumnRule, validateColumn} from './columns';
import {DATE_FORMAT_PRESETS, insertDate, previewDate} from './date_format';
import {
  defineChoiceField,
  defineIntegerField,
  defineSwitchField,
  defineTextField,
  DELIMITER_FIELD,
  TAB_WIDTH_FIELD,
  validateDelimiter,
} from './fields';
import {convertToTitleCase} from './letter_case';
import {
  addLineBreaks,
  joinLines,
  previewAddedLineBreaks,
  previewJoinedLines,
} from './line_breaks';
import {removeDuplicateLines, removeEmptyLines} from './line_filters';
import {previewSort, reverseLines, sortLines} from './line_order';
import {defineLineRule} from './line_rule';
import {
  createCollapseRule,
  createSpacesToTabsRule,
  createTabsToSpacesRule,
  createTrimRule,
} from './whitespace';

const formatLineCount = count => formatCount(count, 'line');
const formatButtonLineCount = count => formatCount(count, 'Line');

/** Returns the members of a tool that applies `convert` to the selected text. */
function defineConversion(convert, changeMessage, noChangeMessage) {
  return {
    scope: 'text',
    transform: ({text}) => ({text: convert(text), count: 1}),
    describeChange: () => changeMessage,
    describeNoChange: () => noChangeMessage,
  };
}

function defineSection(title, tools) {
  return {
    title,
    tools: tools.map(tool => ({...tool, hasForm: 'fields' in tool})),
  };
}

export const AFFIX_TOOL_ID = 'prefixSuffix';

export const TOOL_SECTIONS = [
  defineSection('Lines', [
    {
      id: AFFIX_TOOL_ID,
      title: 'Prefix and Suffix',
      keywords:
        'add remove bullets checklist quote comment number prepend append',
      ...defineLineRule(createAffixRule),
      fields: {
        mode: defineChoiceField('Mode', [
          {value: 'add', title: 'Add'},
          {value: 'remove', title: 'Remove'},
        ]),
        prefix: defineTextField('Prefix'),
        suffix: defineTextField('Suffix'),
        skipsEmptyLines: defineSwitchField('Skip empty lines'),
        keepsIndentation: defineSwitchField('Keep indentation in front'),
        numbersLines: defineSwitchField('Number the lines'),
        startNumber: defineIntegerField('Start at', 0),
        padsNumbers: defineSwitchField('Pad with zeros'),
      },
      validate: validateAffixes,
      getGrowthPerLine: ({mode, prefix, suffix}) =>
        mode === 'add' ? prefix.length + suffix.length : 0,
      describeAction: (count, {mode}) =>
        `${mode === 'add' ? 'Add to' : 'Remove from'} ${formatButtonLineCount(count)}`,
      describeChange: (count, {mode}) =>
        `${mode === 'add' ? 'Added to' : 'Removed from'} ${formatLineCount(count)}`,
      describeNoChange: values =>
        values.mode === 'add'
          ? 'Every line is empty'
          : `No line has this ${describeAffixes(values)}`,
    },
    {
      id: 'sort',
      title: 'Sort',
      keywords: 'order alphabetical ascending descending',
      scope: 'lines',
      transform: sortLines,
      preview: previewSort,
      fields: {
        order: defineChoiceField('Order', [
          {value: 'ascending', title: 'Ascending'},
          {value: 'descending', title: 'Descending'},
        ]),
      },
      describeAction: count => `Sort ${formatButtonLineCount(count)}`,
      describeChange: count => `Sorted ${formatLineCount(count)}`,
      describeNoChange: () => 'Already in this order',
    },
    {
      id: 'reverse',
      title: 'Reverse',
      keywords: 'order flip',
      scope: 'lines',
      transform: reverseLines,
      describeChange: count => `Reversed ${formatLineCount(count)}`,
      describeNoChange: () => 'The order is the same in reverse',
    },
    {
      id: 'removeDuplicates',
      title: 'Remove Duplicates',
      keywords: 'dedupe deduplicate unique delete',
      scope: 'lines',
      transform: removeDuplicateLines,
      describeChange: count =>
        `Removed ${formatCount(count, 'duplicate line')}`,
      describeNoChange: () => 'No duplicate lines',
    },
    {
      id: 'trim',
      title: 'Trim',
      keywords: 'strip leading trailing whitespace spaces',
      ...defineLineRule(createTrimRule),
      describeChange: count => `Trimmed ${formatLineCount(count)}`,
      describeNoChange: () => 'Nothing to trim',
    },
    {
      id: 'removeEmptyLines',
      title: 'Remove Empty Lines',
      keywords: 'blank delete',
      scope: 'lines',
      transform: removeEmptyLines,
      describeChange: count => `Removed ${formatCount(count, 'empty line')}`,
      describeNoChange: () => 'No empty lines',
    },
    {
      id: 'extractColumn',
      title: 'Extract Column',
      keywords: 'csv tsv field cut table delimiter',
      ...defineLineRule(createColumnRule),
      fields: {
        delimiter: DELIMITER_FIELD,
        column: defineIntegerField('Column', 1),
      },
      validate: validateColumn,
      describeAction: (_, {column}) => `Extract Column ${Number(column)}`,
      describeChange: (count, {column}) =>
        `Extracted column ${Number(column)} from ${formatLineCount(count)}`,
      describeNoChange: () => 'No line has this delimiter',
    },
  ]),
  defineSection('Case', [
    {
      id: 'upperCase',
      title: 'UPPER CASE',
      keywords: 'uppercase capitals',
      ...defineConversion(
        text => text.toUpperCase(),
        'Changed to upper case',
        'Already in upper case',
      ),
    },
    {
      id: 'lowerCase',
      title: 'lower case',
      keywords: 'lowercase small',
      ...defineConversion(
        text => text.toLowerCase(),
        'Changed to lower case',
        'Already in lower case',
      ),
    },
    {
      id: 'titleCase',
      title: 'Title Case',
      keywords: 'capitalise capitalize words',
      ...defineConversion(
        convertToTitleCase,
        'Changed to title case',
        'Already in title case',
      ),
    },
  ]),
  defineSection('Encode', [
    {
      id: 'encodeUrl',
      title: 'URL Encode',
      keywords: 'percent escape uri',
      ...defineConversion(encodeUrl, 'Encoded for a URL', 'Nothing to encode'),
    },
    {
      id: 'decodeUrl',
      title: 'URL Decode',
      keywords: 'percent unescape uri',
      ...defineConversion(decodeUrl, 'Decoded from a URL', 'Nothing to decode'),
    },
    {
      id: 'encodeBase64',
      title: 'Base64 Encode',
      keywords: 'b64',
      ...defineConversion(
        encodeBase64,
        'Encoded as Base64',
        'Nothing to encode',
      ),
    },
    {
      id: 'decodeBase64',
      title: 'Base64 Decode',
      keywords: 'b64',
      ...defineConversion(
        decodeBase64,
        'Decoded from Base64',
        'Nothing to decode',
      ),
    },
    {
      id: 'encodeHtml',
      title: 'HTML Encode',
      keywords: 'entities escape xml',
      ...defineConversion(encodeHtml, 'Encoded as HTML', 'Nothing to encode'),
    },
    {
      id: 'decodeHtml',
      title: 'HTML Decode',
      keywords: 'entities unescape xml',
      ...defineConversion(decodeHtml, 'Decoded from HTML', 'Nothing to decode'),
    },
  ]),
  defineSection('Spacing', [
    {
      id: 'collapseSpaces',
      title: 'Collapse Spaces',
      keywords: 'repeated double whitespace',
      ...defineLineRule(createCollapseRule),
      describeChange: count => `Collapsed spaces in ${formatLineCount(count)}`,
      describeNoChange: () => 'No repeated spaces',
    },
    {
      id: 'tabsToSpaces',
      title: 'Tabs to Spaces',
      keywords: 'convert indentation expand whitespace',
      ...defineLineRule(createTabsToSpacesRule),
      fields: {tabWidth: TAB_WIDTH_FIELD},
      describeAction: count => `Convert ${formatButtonLineCount(count)}`,
      describeChange: count => `Converted tabs in ${formatLineCount(count)}`,
      describeNoChange: () => 'No line has a tab',
    },
    {
      id: 'spacesToTabs',
      title: 'Spaces to Tabs',
      keywords: 'convert indentation whitespace',
      ...defineLineRule(createSpacesToTabsRule),
      fields: {tabWidth: TAB_WIDTH_FIELD},
      describeAction: count => `Convert ${formatButtonLineCount(count)}`,
      describeChange: count => `Converted spaces in ${formatLineCount(count)}`,
      describeNoChange: ({tabWidth}) =>
        `No line is indented by ${tabWidth} spaces`,
    },
    {
      id: 'addLineBreaks',
      title: 'Add Line Breaks',
      keywords: 'split delimiter newline',
      scope: 'text',
      transform: addLineBreaks,
      preview: previewAddedLineBreaks,
      fields: {
        delimiter: DELIMITER_FIELD,
        keepsDelimiter: defineSwitchField('Keep the delimiter'),
      },
      validate: validateDelimiter,
      describeAction: count => `Add ${formatCount(count, 'Break')}`,
      describeChange: count => `Added ${formatCount(count, 'line break')}`,
      describeNoChange: () => 'No delimiter to break at',
    },
    {
      id: 'removeLineBreaks',
      title: 'Remove Line Breaks',
      keywords: 'join merge delimiter newline',
      scope: 'lines',
      transform: joinLines,
      preview: previewJoinedLines,
      hasSingleRow: true,
      fields: {delimiter: DELIMITER_FIELD},
      getGrowthPerLine: ({delimiter}) => delimiter.length - 1,
      describeAction: count => `Join ${formatButtonLineCount(count)}`,
      describeChange: count => `Joined ${formatLineCount(count)}`,
      describeNoChange: () => 'There is only one line',
    },
  ]),
  defineSection('Insert', [
    {
      id: 'insertDate',
      title: 'Insert Date and Time',
      keywords: 'timestamp today now',
      scope: 'cursor',
      transform: insertDate,
      preview: previewDate,
      showsTime: true,
      hasSingleRow: true,
      fields: {
        dateFormat: {
          ...defineTextField('Format', '', DATE_FORMAT_PRESETS),
          setting: 'dateFormat',
          hint: "yyyy year, MM month, dd day, EEEE weekday, HH hour, mm minute, ss second. Put other words in 'single quotes'.",
        },
      },
      validate: ({dateFormat}) =>
        dateFormat === '' ? 'Type or choose a format' : null,
      describeAction: () => 'Insert',
      describeChange: () => 'Inserted the date',
      describeNoChange: () => 'Nothing to insert',
    },
  ]),
];

export const TOOLS = Object.fromEntries(
  TOOL_SECTIONS.flatMap(section => section.tools).map(tool => [tool.id, tool]),
);
