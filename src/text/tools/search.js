import {TOOL_SECTIONS} from './catalog';

function filterSections(terms, getSearchText) {
  const isMatch = tool => {
    const words = getSearchText(tool).toLowerCase().split(' ');
    return terms.every(term => words.some(word => word.startsWith(term)));
  };
  return TOOL_SECTIONS.map(({title, tools}) => ({
    title,
    tools: tools.filter(isMatch),
  })).filter(section => section.tools.length > 0);
}

/**
 * Returns the sections of the tools in whose title each word of `query` starts
 * a word. Keywords count only if no title matches.
 */
export function searchTools(query) {
  const terms = query.toLowerCase().match(/\S+/g) ?? [];
  const sections = filterSections(terms, tool => tool.title);
  return sections.length > 0
    ? sections
    : filterSections(terms, tool => `${tool.title} ${tool.keywords}`);
}
