/**
 * `comment` is the pair that comments out one line. `symbols` are the keys of
 * the key row, most used first.
 */
export const LANGUAGES = {
  plain: {
    title: 'Plain Text',
    extensions: [],
    comment: {prefix: '# ', suffix: ''},
    symbols: '-/:("\'*#@[=_',
  },
  markdown: {
    title: 'Markdown',
    extensions: ['md', 'markdown'],
    comment: {prefix: '<!-- ', suffix: ' -->'},
    symbols: '#*-[`(>_|!~"',
  },
  json: {
    title: 'JSON',
    extensions: ['json'],
    comment: {prefix: '// ', suffix: ''},
    symbols: '":,{[}]-._/\\',
  },
  yaml: {
    title: 'YAML',
    extensions: ['yaml', 'yml'],
    comment: {prefix: '# ', suffix: ''},
    symbols: ':-#"|[{>_/&*',
  },
  html: {
    title: 'HTML',
    extensions: ['html', 'htm'],
    comment: {prefix: '<!-- ', suffix: ' -->'},
    symbols: '<>/="&;-!#:.',
  },
  css: {
    title: 'CSS',
    extensions: ['css'],
    comment: {prefix: '/* ', suffix: ' */'},
    symbols: '{:;-.#(%",@}',
  },
};

export function getLanguageForFileName(fileName) {
  const extension = /\.([^.]+)$/.exec(fileName)?.[1].toLowerCase();
  return (
    Object.keys(LANGUAGES).find(language =>
      LANGUAGES[language].extensions.includes(extension),
    ) ?? 'plain'
  );
}
