import plist from '@expo/plist';
import path from 'node:path';
import {listFiles, readBytes, readText} from './project_files';

const ICON_DIRECTORY = 'ios/Sheaf/Images.xcassets/AppIcon.appiconset';
const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readPlist(fileName) {
  return plist.parse(readText(`ios/Sheaf/${fileName}`));
}

const info = readPlist('Info.plist');
const entitlements = readPlist('Sheaf.entitlements');
const icons = JSON.parse(readText(`${ICON_DIRECTORY}/Contents.json`)).images;

test('registers every bundled font', () => {
  const fontPaths = listFiles('assets/fonts', /\.ttf$/);
  expect(info.UIAppFonts).toEqual(fontPaths.map(each => path.basename(each)));
});

test('opens documents in place', () => {
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(true);
});

test('declares each type that it imports as a document type', () => {
  expect(
    info.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes),
  ).toEqual(
    expect.arrayContaining(
      info.UTImportedTypeDeclarations.map(type => type.UTTypeIdentifier),
    ),
  );
});

test('publishes the iCloud container that it is entitled to', () => {
  expect(Object.keys(info.NSUbiquitousContainers)).toEqual(
    entitlements['com.apple.developer.ubiquity-container-identifiers'],
  );
});

test('has no network entitlement in a release', () => {
  const names = Object.keys(entitlements);
  expect(names.filter(name => name.includes('network'))).toEqual([]);
});

test('adds only the network entitlement for Metro in a debug build', () => {
  expect(readPlist('SheafDebug.entitlements')).toEqual({
    ...entitlements,
    'com.apple.security.network.client': true,
  });
});

test('needs no provisioning profile for an ad hoc build', () => {
  const names = Object.keys(readPlist('SheafAdHoc.entitlements'));
  expect(names.filter(name => name.includes('.developer.'))).toEqual([]);
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each(icons)('has a $idiom icon of $size at $scale', icon => {
  const png = readBytes(`${ICON_DIRECTORY}/${icon.filename}`);
  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(
    parseInt(icon.size, 10) * parseInt(icon.scale ?? '1x', 10),
  );
});

test('has an iOS icon without an alpha channel', () => {
  const png = readBytes(`${ICON_DIRECTORY}/ios-1024.png`);
  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
