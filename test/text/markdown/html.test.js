import {createLines, renderText} from './support';

function renderAll(text) {
  return renderText(text).join('');
}

function findAll(html, pattern) {
  return Array.from(html.matchAll(pattern), match => match[1]);
}

test.each([
  ['strikethrough', '~~a~~', '<s>a</s>'],
  ['a done task', '- [x] a', '<li data-marker="checked">a</li>'],
  ['an open task', '- [ ] a', '<li data-marker="unchecked">a</li>'],
  ['a link in an item', '- [x](/a)', '<li data-marker="bullet"><a href'],
  ['a fence', '```css\n"<\n```', 'data-info="css" data-code="&quot;&lt;"'],
  ['indented code', '    a', 'data-info="" data-code="a"'],
  ['a bare URL', 'https://a.example', '<a href="https://a.example">'],
  ['a file name as text', 'notes.md', '<p>notes.md</p>'],
  ['raw HTML as text', '<img src="a">', '&lt;img src=&quot;a&quot;&gt;'],
])('renders %s', (_, text, expected) => {
  expect(renderAll(text)).toContain(expected);
});

describe('an image', () => {
  test.each([
    ['![a *b*](https://a.example/a.png)', '<figure data-alt="a b"></figure>'],
    ['a ![<b>](b.png)', '<p>a <span>&lt;b&gt;</span></p>'],
    ['![](a.png)', '<figure data-alt="Image"></figure>'],
  ])('%s is only its alt text', (text, expected) => {
    expect(renderAll(text)).toBe(expected);
  });

  test('with long embedded data is only its alt text', () => {
    const text = `![a](data:image/png;base64,${'A'.repeat(50000)})`;
    expect(renderAll(text)).toBe('<figure data-alt="a"></figure>');
  });
});

describe('a reference link', () => {
  const filler = createLines(200, () => 'text\n');

  test('resolves to a distant definition', () => {
    expect(renderText(`[a]\n\n${filler}\n[a]: /b`)[0]).toContain('href="/b"');
  });

  test('resolves to the first of two definitions', () => {
    const html = renderAll(`[a]: /1\n\n${filler}\n[a]\n\n[a]: /2`);
    expect(findAll(html, /href="(.*?)"/g)).toEqual(['/1']);
  });
});

describe('across blocks', () => {
  const rowTexts = createLines(200, index => `row${index}`).split('\n');

  test('an ordered list counts from its first number', () => {
    const html = renderAll('3. a\n1. b\n1. c');
    expect(findAll(html, /value="(\d+)"/g)).toEqual(['3', '4', '5']);
  });

  test('a nested ordered list keeps counting', () => {
    const html = renderAll(`- a\n${createLines(200, () => '  1. b')}`);
    expect(findAll(html, /"number" value="(\d+)"/g).at(-1)).toBe('200');
  });

  test.each([
    ['nested list', '- a', '  - %', /"bullet">(row\d+)/g],
    ['quoted list', '> a', '> - %', /"bullet">(row\d+)/g],
    ['fence', '```', '# %', /# (row\d+)/g],
    ['paragraph', 'a', '%', /(row\d+)/g],
    ['indented code', '', '    %', /(row\d+)/g],
  ])('a split %s shows each row once', (_, head, template, pattern) => {
    const rows = rowTexts.map(text => template.replace('%', text));
    const html = renderAll([head, ...rows].join('\n'));
    expect(findAll(html, pattern)).toEqual(rowTexts);
  });

  test('a split item shows its marker once', () => {
    const html = renderAll(`1. a\n${createLines(60, () => '   - b')}`);
    expect(findAll(html, /"(\w+)" value="1"/g)).toEqual(['number', 'none']);
  });

  test('the parts of a split fence are marked', () => {
    const html = renderAll(`~~~\n${createLines(60, () => 'a')}\n~~~`);
    expect(findAll(html, /data-(split|continuation)/g)).toEqual([
      'split',
      'continuation',
    ]);
  });

  test('a fence that closes on the last line of a window stays closed', () => {
    const text = `~~~\n${createLines(46, () => 'a')}\n~~~\nb`;
    expect(renderText(text)[1]).toBe('<p>b</p>');
  });
});
