import {existsSync} from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {listFiles, parseXml, readText} from './nativeFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/com/permea/app';

const xmlPaths = [MANIFEST_PATH, ...listFiles(RESOURCE_DIRECTORY, /\.xml$/)];
const [manifest] = parseXml(MANIFEST_PATH).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const buildScript = readText('android/app/build.gradle');

/** Returns the `@type/name` of each resource that the file defines. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return Object.entries(parseXml(filePath).resources[0]).flatMap(([tagName, elements]) =>
    elements.map(element => `@${tagName}/${element.name}`),
  );
}

it.each(xmlPaths)('%s parses to one root element', filePath => {
  expect(Object.keys(parseXml(filePath))).toHaveLength(1);
});

it('defines every resource that an XML file references', () => {
  const definedResources = listFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/).flatMap(
    listDefinedResources,
  );
  // AppCompat defines the abc_ resources.
  const references = xmlPaths.flatMap(
    filePath => readText(filePath).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(references).toContain('@drawable/ic_notification');
  expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
});

it.each([application, activity].map(element => element['android:name'].slice(1)))(
  'defines the manifest class %s',
  className => {
    expect(readText(`${SOURCE_DIRECTORY}/${className}.kt`)).toContain(`class ${className} `);
  },
);

it('declares only the network, notification and location permissions', () => {
  const permissions = manifest['uses-permission'].filter(element => !element['tools:node']);

  expect(permissions.map(element => element['android:name'])).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
});

it('disables backup', () => {
  expect(application['android:allowBackup']).toBe('false');
});

it('opens permea:// links', () => {
  expect(activity['intent-filter']).toContainEqual({
    action: [{'android:name': 'android.intent.action.VIEW'}],
    category: [
      {'android:name': 'android.intent.category.DEFAULT'},
      {'android:name': 'android.intent.category.BROWSABLE'},
    ],
    data: [{'android:scheme': 'permea'}],
  });
});

it('packages the fonts under assets/fonts', () => {
  const [, assetDirectory] = buildScript.match(/assets\.srcDir "(.+)"/);

  expect(existsSync(`android/app/${assetDirectory}/fonts/Outfit-Regular.ttf`)).toBe(true);
});

it('starts the component that the entry points register', () => {
  expect(readText(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(`String = "${appName}"`);
});

it('names a debug entry point that exists', () => {
  const source = readText(`${SOURCE_DIRECTORY}/MainApplication.kt`);
  const [, modulePath] = source.match(/jsMainModulePath = "(.+)"/);

  expect(existsSync(`${modulePath}.tsx`)).toBe(true);
});

it('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});
