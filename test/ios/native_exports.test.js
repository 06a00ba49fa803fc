import {parseSync, traverse} from '@babel/core';
import {renderTextView} from '../api/render_text_view';
import {findCaptures, listFiles, readText} from './project_files';

const MODULE_PATHS = listFiles('ios/Sheaf', /Module\.m$/).filter(modulePath =>
  readText(modulePath).includes('RCT_EXPORT_MODULE()'),
);
const MANAGER_SOURCE = readText('ios/Sheaf/Editor/SHFEditorViewManager.m');
const VIEW_HEADER = readText('ios/Sheaf/Editor/SHFEditorView.h');
const VIEW_PROPS = findCaptures(
  MANAGER_SOURCE,
  /RCT_EXPORT_VIEW_PROPERTY\((\w+)/g,
);

function getModuleName(source) {
  return /@implementation (\w+)/.exec(source)[1];
}

/** Returns `{name, argumentCount}` of each method, without the two promise blocks. */
function listExportedMethods(source) {
  return findCaptures(source, /^RCT_EXPORT_METHOD\(([^{]*)\)$/gm).map(
    signature => ({
      name: /\w+/.exec(signature)[0],
      argumentCount: findCaptures(signature, /: \((?!RCTPromise)(.)/g).length,
    }),
  );
}

/** Returns `Module.method/argumentCount` for each method and `Module:event` for each event. */
function listNativeExports(source) {
  const moduleName = getModuleName(source);
  const eventList = /supportedEvents\s*\{([^}]*)\}/.exec(source)?.[1] ?? '';
  return [
    ...listExportedMethods(source).map(
      ({name, argumentCount}) => `${moduleName}.${name}/${argumentCount}`,
    ),
    ...findCaptures(eventList, /@"(\w+)"/g).map(
      eventName => `${moduleName}:${eventName}`,
    ),
  ];
}

/** src/api/ calls SHFFileModule either by that name or `fileModule`. */
function resolveModuleName(identifier) {
  const stem = /^(?:SHF)?(\w+)Module$/.exec(identifier ?? '')?.[1];
  return stem && `SHF${stem[0].toUpperCase()}${stem.slice(1)}Module`;
}

/** Returns the module calls and subscriptions of a file, in the format of `listNativeExports`. */
function listNativeUses(filePath) {
  const uses = [];
  traverse(parseSync(readText(filePath), {filename: filePath}), {
    CallExpression({node: {callee, arguments: parameters}}) {
      const moduleName = resolveModuleName(callee.object?.name);
      if (moduleName) {
        uses.push(`${moduleName}.${callee.property.name}/${parameters.length}`);
      } else if (callee.name === 'subscribeToModule') {
        const [nativeModule, eventName] = parameters;
        uses.push(`${resolveModuleName(nativeModule.name)}:${eventName.value}`);
      }
    },
  });
  return uses;
}

describe('the native modules', () => {
  test('are those that the platform reads', () => {
    const usedNames = findCaptures(
      readText('src/api/platform.js'),
      /\b(SHF\w+Module)\b/g,
    );
    expect(new Set(usedNames)).toEqual(
      new Set(MODULE_PATHS.map(readText).map(getModuleName)),
    );
  });

  test('export exactly the methods, argument counts and events that JavaScript uses', () => {
    const uses = listFiles('src/api', /\.js$/).flatMap(listNativeUses);
    expect(new Set(uses)).toEqual(
      new Set(MODULE_PATHS.map(readText).flatMap(listNativeExports)),
    );
  });

  test.each(MODULE_PATHS)('%s emits exactly its declared events', filePath => {
    const source = readText(filePath);
    const emittedEvents = findCaptures(source, /emitEvent:@"(\w+)"/g).map(
      eventName => `${getModuleName(source)}:${eventName}`,
    );
    expect(new Set(emittedEvents)).toEqual(
      new Set(listNativeExports(source).filter(name => name.includes(':'))),
    );
  });
});

describe('the native text view', () => {
  test('is exported under the name that JavaScript requires', () => {
    const [viewName] = findCaptures(
      readText('src/api/native_editor_view.js'),
      /requireNativeComponent\('(\w+)'\)/g,
    );
    expect(MANAGER_SOURCE).toContain(`RCT_EXPORT_MODULE(${viewName})`);
  });

  test('exports every prop and event that JavaScript passes', () => {
    const addedByReanimated = /^(collapsable|forwardedRef|nativeID|jest\w+)$/;
    const passedProps = Object.keys(renderTextView().nativeProps).filter(
      name => !['style', 'children'].includes(name) && !addedByReanimated.test(name),
    );
    expect(passedProps.sort()).toEqual([...VIEW_PROPS].sort());
  });

  test('declares a property for every exported prop', () => {
    const properties = findCaptures(VIEW_HEADER, /^@property .*\W(\w+);/gm);
    expect(properties.sort()).toEqual([...VIEW_PROPS].sort());
  });

  test('exports every command with a tag and one argument', () => {
    const commandNames = Object.keys(renderTextView().commands);
    expect(listExportedMethods(MANAGER_SOURCE)).toEqual(
      commandNames.map(name => ({name, argumentCount: 2})),
    );
  });

  test('reads every field of the textStyle prop', () => {
    const source = readText('ios/Sheaf/Editor/SHFTextStyle.m');
    expect(new Set(findCaptures(source, /properties\[@"(\w+)"\]/g))).toEqual(
      new Set(Object.keys(renderTextView().nativeProps.textStyle)),
    );
  });
});
