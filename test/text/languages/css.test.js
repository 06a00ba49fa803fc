import {getTokenTexts} from '../../support/highlighting';

test.each([
  ['marks selectors', 'a.b > #c {}', 'keyword', ['a.b', '#c']],
  ['marks a property name', 'a{color:red}', 'property', ['color']],
  [
    'tells a pseudo-class from a declaration',
    'a:hover,\nb:focus {',
    'property',
    [],
  ],
  [
    'marks colours and dimensions',
    'a {b: #fff -1.5rem 5%}',
    'number',
    ['#fff', '-1.5rem', '5%'],
  ],
  [
    'carries a value across lines',
    'transition:\n  color 1s,\n  top 2s;',
    'keyword',
    [],
  ],
  [
    'marks a custom property in a value',
    'a: var(--b);',
    'property',
    ['a', '--b'],
  ],
  ['marks an at-rule', '@media (width: 1px) {', 'keyword', ['@media']],
  ['reads an unquoted URL as a string', 'a: url(b;/*c);', 'string', ['b;/*c']],
  [
    'carries a comment across lines',
    '/* a\nb */ c',
    'comment',
    ['/* a', 'b */'],
  ],
])('%s', (_name, source, typeName, expected) => {
  expect(getTokenTexts('css', source, typeName)).toEqual(expected);
});
