import {
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
} from '@native-html/render';
import {useMemo} from 'react';
import {useStores, useTheme} from '../context';
import {CodeBlock, InlineCode} from './code';
import {Body, Quote, Rule} from './containers';
import {BlockImage, InlineImage} from './image';
import {List, ListItem} from './list';
import {Table} from './table';
import {createHtmlStyles, TEXT_PROPS} from './typography';

/** By the tag names of src/text/markdown/html.js. */
const RENDERERS = {
  body: Body,
  blockquote: Quote,
  hr: Rule,
  ul: List,
  ol: List,
  li: ListItem,
  pre: CodeBlock,
  code: InlineCode,
  figure: BlockImage,
  span: InlineImage,
  table: Table,
};

const DEFAULT_TEXT_PROPS = {...TEXT_PROPS, selectable: true};

/** Shares one render engine among all the blocks below it. */
export function HtmlProvider({children}) {
  const {preview} = useStores();
  const theme = useTheme();
  const htmlStyles = useMemo(() => createHtmlStyles(theme), [theme]);
  const renderersProps = useMemo(
    () => ({a: {onPress: (_event, _url, {href}) => preview.openLink(href)}}),
    [preview],
  );
  return (
    <TRenderEngineProvider {...htmlStyles} enableUserAgentStyles={false}>
      <RenderHTMLConfigProvider
        renderers={RENDERERS}
        renderersProps={renderersProps}
        defaultTextProps={DEFAULT_TEXT_PROPS}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
