// Checks that the Android project's XML parses, and that every path, class and
// resource that the project names exists.
import assert from 'node:assert/strict';
import path from 'node:path';
import {
  assertPathsExist,
  listCaptures,
  listFiles,
  readText,
  readXmlText,
} from './projectFiles.mts';

const MAIN_DIRECTORY = 'android/app/src/main';

/** Returns the resources that a file defines, each as `type/name`. */
function listDefinedResources(filePath: string): string[] {
  const { dir: directory, name } = path.parse(filePath);
  const [type] = path.basename(directory).split('-');
  if (type !== 'values') return [`${type}/${name}`];
  const definitions = readText(filePath).matchAll(/<(\w+) name="(\w+)"/g);
  return [...definitions].map(match => `${match[1]}/${match[2]}`);
}

function checkResources() {
  const definedResources = listFiles(`${MAIN_DIRECTORY}/res`).flatMap(
    listDefinedResources
  );
  const allXml = listFiles(MAIN_DIRECTORY)
    .filter(filePath => filePath.endsWith('.xml'))
    .map(readXmlText)
    .join('\n');
  // AppCompat supplies the resources whose names start with "abc_".
  for (const resource of listCaptures(allXml, /[">]@(\w+\/(?!abc_)\w+)/g)) {
    assert(definedResources.includes(resource), `@${resource} is not defined`);
  }
}

export function checkAndroidProject(): string {
  const settingsScript = readText('android/settings.gradle');
  assertPathsExist(
    'android',
    listCaptures(settingsScript, /includeBuild\(["'](.+?)["']\)/g)
  );

  const buildScript = readText('android/app/build.gradle');
  assertPathsExist(
    'android/app',
    listCaptures(buildScript, /\bfile\("(.+?)"\)/g)
  );

  const [namespace = ''] = listCaptures(buildScript, /namespace "(.+)"/g);
  const sourceDirectory = `${MAIN_DIRECTORY}/java/${namespace.replaceAll('.', '/')}`;
  const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  const classNames = listCaptures(manifest, /android:name="\.(\w+)"/g);
  assertPathsExist(
    sourceDirectory,
    classNames.map(name => `${name}.kt`)
  );

  const application = readText(`${sourceDirectory}/MainApplication.kt`);
  const [debugEntry] = listCaptures(application, /jsMainModulePath = "(.+)"/g);
  assertPathsExist('.', [`${debugEntry}.ts`]);

  checkResources();
  return 'XML parses, and paths, classes and resources exist';
}
