import {TOOL_SECTIONS} from './catalog';

function matchesTerms(text, terms) {
  const words = text.toLowerCase().split(' ');
  return terms.every(term => words.some(word => word.startsWith(term)));
}

/**
 * Returns `{sections, bestTool}`: the tools in which each word of `query`
 * starts a word, and the one that Return runs. A match in the title wins.
 */
export function searchTools(query) {
  const terms = query.toLowerCase().match(/\S+/g) ?? [];
  const sections = TOOL_SECTIONS.map(({title, tools}) => ({
    title,
    tools: tools.filter(tool =>
      matchesTerms(`${tool.title} ${tool.keywords}`, terms),
    ),
  })).filter(section => section.tools.length > 0);
  const tools =
    terms.length > 0 ? sections.flatMap(section => section.tools) : [];
  const bestTool = tools.find(tool => matchesTerms(tool.title, terms));
  return {sections, bestTool: bestTool ?? tools[0] ?? null};
}
