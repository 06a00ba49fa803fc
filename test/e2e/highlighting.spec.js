const {test, expect} = require('./support/fixtures');

const TEXT_COLOR = 'rgb(27, 34, 44)';
const KEYWORD_COLOR = 'rgb(168, 77, 0)';
const PROPERTY_COLOR = 'rgb(28, 95, 184)';
const NUMBER_COLOR = 'rgb(122, 62, 200)';
const COMMENT_COLOR = 'rgb(102, 112, 126)';
const PAIR_BACKGROUND = 'rgb(223, 227, 232)';

function getSpan(app, text) {
  return app.editor.getByText(text, {exact: true});
}

for (const [name, text, token, color] of [
  ['a.md', '- [x] done', '- [x]', KEYWORD_COLOR],
  ['a.json', '{"key": 1}', '"key"', PROPERTY_COLOR],
  ['a.yml', 'key: 12', '12', NUMBER_COLOR],
  ['a.html', '<input disabled>', 'input', KEYWORD_COLOR],
  ['a.css', 'a {top: 0}', 'top', PROPERTY_COLOR],
]) {
  test(`highlights ${name} by its extension`, async ({app}) => {
    await app.openText(name, text);
    await expect(getSpan(app, token)).toHaveCSS('color', color);
  });
}

test('draws a typed heading in the bold face', async ({app}) => {
  await app.openText('a.md', '');
  await app.typeText('# Title');
  await expect(getSpan(app, 'Title')).toHaveCSS('font-family', /Bold/);
});

test('recolours the lines below a comment as it opens', async ({app}) => {
  await app.openText('a.json', '\n12');
  await app.typeText('/*');
  await expect(getSpan(app, '12')).toHaveCSS('color', COMMENT_COLOR);
});

test('follows the language that is chosen in the status line', async ({
  app,
}) => {
  await app.openText('a.txt', 'key: 12');
  await app.chooseMenuItem('Language: Plain Text', 'YAML');
  await expect(getSpan(app, 'key')).toHaveCSS('color', PROPERTY_COLOR);
});

test('marks the partner of the bracket beside the cursor', async ({app}) => {
  await app.openText('a.json', ' [\n"]"\n]');
  await app.selectRange(2);
  await expect(getSpan(app, ']')).toHaveCSS(
    'background-color',
    PAIR_BACKGROUND,
  );
});

test('gives a find match the plain text colour', async ({app}) => {
  await app.openText('a.json', '{"a key": 1}');
  await app.getButton('Find').click();
  await app.page.getByRole('textbox', {name: 'Find text'}).fill('key');
  await expect(getSpan(app, 'key')).toHaveCSS('color', TEXT_COLOR);
});

test('carries a fence to the end of a long file', async ({app, drive}) => {
  drive.writeFile(
    'a.md',
    `\`\`\`css\n${'a {top: 0}\n'.repeat(20000)}b {left: 0}`,
  );
  await app.openFiles('a.md');
  await getSpan(app, 'css').click();
  await app.page.keyboard.press('Control+End');
  await expect(getSpan(app, 'left')).toHaveCSS('color', PROPERTY_COLOR);
});
