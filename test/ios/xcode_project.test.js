import {parse} from '@bacons/xcode/json';
import path from 'node:path';
import {findCaptures, listFiles, readText} from './project_files';

const PROJECT_TEXT = readText('ios/Sheaf.xcodeproj/project.pbxproj');
const {objects, rootObject} = parse(PROJECT_TEXT);
const OBJECT_ID_PATTERN = /\b([0-9A-F]{24})\b/g;

/** Returns `[id, path]` for each file under the group `id`. CocoaPods generates the rest. */
function listGroupFiles(id, directory) {
  const {children, path: ownPath = '', sourceTree} = objects[id];
  const fullPath = path.join(directory, ownPath);
  if (sourceTree !== '<group>' || fullPath === 'ios/Pods') {
    return [];
  }
  return children
    ? children.flatMap(childId => listGroupFiles(childId, fullPath))
    : [[id, fullPath]];
}

const pathsById = new Map(listGroupFiles(objects[rootObject].mainGroup, 'ios'));

function listPhaseFiles(isa) {
  const phase = Object.values(objects).find(object => object.isa === isa);
  return phase.files.map(id => pathsById.get(objects[id].fileRef)).sort();
}

const targetSettings = Object.values(objects)
  .filter(object => object.buildSettings?.PRODUCT_NAME === 'Sheaf')
  .map(({name, buildSettings}) => [name, buildSettings]);

test('defines every object that it references', () => {
  const ids = findCaptures(PROJECT_TEXT, OBJECT_ID_PATTERN);
  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test('references exactly the native files and fonts on disk', () => {
  const expected = [
    ...listFiles('assets/fonts', /\.(ttf|txt)$/),
    ...listFiles('ios/Sheaf', /^(?!.*\.xcassets\/).*\w\.\w+$/),
  ];
  expect([...pathsById.values()].sort()).toEqual(expected);
});

test('compiles every source file', () => {
  expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    listFiles('ios/Sheaf', /\.(m|swift)$/),
  );
});

test('ships the fonts, their licences, the assets and the privacy manifest', () => {
  expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
    ...listFiles('assets/fonts', /\.(ttf|txt)$/),
    'ios/Sheaf/Images.xcassets',
    'ios/Sheaf/PrivacyInfo.xcprivacy',
  ]);
});

test.each(targetSettings)('%s names files that exist', (_, settings) => {
  expect([...pathsById.values()]).toEqual(
    expect.arrayContaining([
      `ios/${settings.INFOPLIST_FILE}`,
      `ios/${settings.SWIFT_OBJC_BRIDGING_HEADER}`,
      `ios/Sheaf/${settings.SHEAF_ENTITLEMENTS}.entitlements`,
    ]),
  );
});

test.each(targetSettings)('%s builds for iPhone, iPad and Mac', (_, settings) => {
  expect(settings).toMatchObject({
    SUPPORTS_MACCATALYST: 'YES',
    TARGETED_DEVICE_FAMILY: '1,2',
  });
});

test('shares a scheme for the app target only', () => {
  const scheme = readText(
    'ios/Sheaf.xcodeproj/xcshareddata/xcschemes/Sheaf.xcscheme',
  );
  expect(new Set(findCaptures(scheme, OBJECT_ID_PATTERN))).toEqual(
    new Set(objects[rootObject].targets),
  );
});
