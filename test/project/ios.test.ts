import {existsSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {listFiles, parseXml, readText} from './nativeFiles';

const ASSET_CATALOG = 'ios/Permea/Images.xcassets';

const {objects} = xcode.project('ios/Permea.xcodeproj/project.pbxproj').parseSync().hash.project;
const infoPlist = plist.parse(readText('ios/Permea/Info.plist'));
const appDelegate = readText('ios/Permea/AppDelegate.swift');

// Each section also holds a comment string per object.
function listObjects(sectionName) {
  return Object.values(objects[sectionName]).filter(value => typeof value === 'object');
}

/** Returns `[id, path]` for each file in `group` and its subgroups. */
function listGroupFiles(group, parentDirectory) {
  const directory = path.join(parentDirectory, group.path ?? '');
  return group.children.flatMap(({value: id}) => {
    const subgroup = objects.PBXGroup[id] ?? objects.PBXVariantGroup[id];
    return subgroup
      ? listGroupFiles(subgroup, directory)
      : [[id, path.join(directory, objects.PBXFileReference[id].path.replaceAll('"', ''))]];
  });
}

const appGroup = listObjects('PBXGroup').find(group => group.name === 'Permea');
const filePathsById = new Map(listGroupFiles(appGroup, 'ios'));

function listBuildPhaseFiles(sectionName) {
  return listObjects(sectionName)[0].files.flatMap(({value: buildFileId}) => {
    const {fileRef} = objects.PBXBuildFile[buildFileId];
    const variants = objects.PBXVariantGroup[fileRef]?.children ?? [{value: fileRef}];
    return variants.map(({value: id}) => filePathsById.get(id));
  });
}

describe('Xcode project', () => {
  it.each([...filePathsById.values()])('references %s, which exists', filePath => {
    expect(existsSync(filePath)).toBe(true);
  });

  it('compiles every Swift file', () => {
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
      listFiles('ios/Permea', /\.swift$/).sort(),
    );
  });

  it('copies every resource and font', () => {
    const expectedPaths = [
      ...listFiles('ios/Permea', /\.(storyboard|strings|xcassets|xcprivacy)$/),
      ...listFiles('src/assets/fonts', /\.(ttf|txt)$/),
    ];

    expect(listBuildPhaseFiles('PBXResourcesBuildPhase').sort()).toEqual(expectedPaths.sort());
  });

  it('has the version of package.json in both configurations', () => {
    const versions = listObjects('XCBuildConfiguration').flatMap(
      ({buildSettings}) => buildSettings.MARKETING_VERSION ?? [],
    );

    expect(versions).toEqual([version, version]);
  });

  it('has every target that the scheme references', () => {
    const scheme = readText('ios/Permea.xcodeproj/xcshareddata/xcschemes/Permea.xcscheme');
    const targetIds = scheme.match(/(?<=BlueprintIdentifier = ")\w+/g);

    expect(Object.keys(objects.PBXNativeTarget)).toEqual(expect.arrayContaining(targetIds));
  });
});

describe('Info.plist', () => {
  it('lists the icon font and every app font', () => {
    const fontPaths = [
      ...listFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts', /\.ttf$/),
      ...listFiles('src/assets/fonts', /\.ttf$/),
    ];

    expect(infoPlist.UIAppFonts).toEqual(fontPaths.map(filePath => path.basename(filePath)).sort());
  });

  it.each(['en', 'hi'])('declares %s, with every usage description', language => {
    const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
    const strings = readText(`ios/Permea/${language}.lproj/InfoPlist.strings`);

    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(strings.match(/(?<=^")\w+(?=" = "[^"]+";$)/gm)).toEqual(usageKeys);
  });

  it('opens permea:// links', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([{CFBundleURLSchemes: ['permea']}]);
  });

  it('names a scene delegate class that exists', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = scene.UISceneDelegateClassName.split('.');

    expect(appDelegate).toContain(`class ${className}: UIResponder, UIWindowSceneDelegate`);
  });

  it('names a launch storyboard whose image and colour are in the asset catalog', () => {
    const {document} = parseXml(`ios/Permea/${infoPlist.UILaunchStoryboardName}.storyboard`);
    const [{image, namedColor}] = document[0].resources;

    expect(existsSync(`${ASSET_CATALOG}/${image[0].name}.imageset`)).toBe(true);
    expect(existsSync(`${ASSET_CATALOG}/${namedColor[0].name}.colorset`)).toBe(true);
  });
});

describe('asset catalog', () => {
  it('lists exactly the images that it holds', () => {
    const listedPaths = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(contentsPath => {
      const {images = []} = JSON.parse(readText(contentsPath));
      return images.map(({filename}) => path.join(path.dirname(contentsPath), filename));
    });

    expect(listedPaths.sort()).toEqual(listFiles(ASSET_CATALOG, /\.png$/).sort());
  });

  it('has an opaque app icon of 1024 pixels', async () => {
    const metadata = await sharp(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`).metadata();

    expect(metadata).toMatchObject({width: 1024, height: 1024, hasAlpha: false});
  });
});

describe('AppDelegate.swift', () => {
  it('starts the component that the entry points register', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });

  it('names a debug entry point that exists', () => {
    const [, modulePath] = appDelegate.match(/forBundleRoot: "(.+)"/);

    expect(existsSync(`${modulePath}.tsx`)).toBe(true);
  });
});

describe('privacy manifest', () => {
  const manifest = plist.parse(readText('ios/Permea/PrivacyInfo.xcprivacy'));

  it('declares no tracking', () => {
    expect(manifest.NSPrivacyTracking).toBe(false);
  });

  it('declares the location pin as collected', () => {
    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    );
  });
});
