import path from 'node:path';
import {Language, Parser} from 'web-tree-sitter';
import {findCaptures, listFiles, readBytes, readText} from './project_files';

const SOURCE_PATHS = listFiles('ios/Sheaf', /\.[hm]$/);

/** The grammar does not expand macros. Each rewrite keeps the line numbers. */
function expandMacros(source) {
  return source
    .replace(/^RCT_EXPORT_METHOD\(([^{]*)\)$/gm, '- (void)$1')
    .replace(/^RCT_EXPORT_(MODULE|VIEW_PROPERTY)\(.*\)$/gm, '')
    .replace(/NS_SWIFT_NAME\(.*\)/g, '')
    .replace(/NS_(ASSUME_NONNULL_\w+|NOESCAPE|VALID_UNTIL_END_OF_SCOPE)/g, '');
}

function listErrors(node) {
  if (node.isError || node.isMissing) {
    return [`line ${node.startPosition.row + 1}: ${node.text || node.type}`];
  }
  return node.children.filter(child => child.hasError).flatMap(listErrors);
}

let parser;

function findSyntaxErrors(source) {
  return listErrors(parser.parse(expandMacros(source)).rootNode);
}

beforeAll(async () => {
  await Parser.init({
    wasmBinary: readBytes('node_modules/web-tree-sitter/web-tree-sitter.wasm'),
  });
  const grammar = readBytes(
    'node_modules/tree-sitter-objc/tree-sitter-objc.wasm',
  );
  parser = new Parser();
  parser.setLanguage(await Language.load(new Uint8Array(grammar)));
});

test('detects a syntax error', () => {
  expect(findSyntaxErrors('void f(void) { [a b:; }')).not.toEqual([]);
});

test.each(SOURCE_PATHS)('parses %s', sourcePath => {
  expect(findSyntaxErrors(readText(sourcePath))).toEqual([]);
});

test('imports only project headers that exist', () => {
  const fileNames = SOURCE_PATHS.map(sourcePath => path.basename(sourcePath));
  const importedNames = SOURCE_PATHS.flatMap(sourcePath =>
    findCaptures(readText(sourcePath), /^#import "(.+)"/gm),
  );
  expect(fileNames).toEqual(expect.arrayContaining(importedNames));
});
