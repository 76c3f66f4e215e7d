// Checks that the Xcode project's files parse and name only existing paths.
import assert from 'node:assert/strict';
import path from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import plist from 'plist';
import { resolveMobilePath } from '../mobilePackage.mts';
import {
  assertPathsExist,
  listCaptures,
  listFiles,
  readText,
  readXmlText,
} from './projectFiles.mts';

const PROJECT_PATH = 'ios/Evenfare.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Evenfare/Info.plist';

function checkFileReferences(project: XcodeProject) {
  const referencedPaths = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => reference.getFullPath())
    // `pod install` creates these.
    .filter(referencedPath => !referencedPath.startsWith('Pods/'));
  assertPathsExist('ios', referencedPaths);
}

function checkFonts(project: XcodeProject) {
  const { UIAppFonts: declaredFonts } = plist.parse(
    readText(INFO_PLIST_PATH)
  ) as { UIAppFonts: string[] };
  const shippedFonts = listFiles('../shared/assets/fonts')
    .map(filePath => path.basename(filePath))
    .filter(fileName => fileName.endsWith('.ttf'));
  const bundledFiles = project.rootObject
    .getMainAppTarget()
    ?.getResourcesBuildPhase()
    .props.files.map(buildFile => buildFile.props.fileRef?.props.path);

  for (const font of shippedFonts) {
    assert(declaredFonts.includes(font), `UIAppFonts lacks ${font}`);
    assert(bundledFiles?.includes(font), `The Resources phase lacks ${font}`);
  }
}

function checkSceneDelegate(project: XcodeProject) {
  const [className] = listCaptures(
    readText(INFO_PLIST_PATH),
    /UISceneDelegateClassName<\/key>\s*<string>.+\.(\w+)</g
  );
  const sourcePaths = project.rootObject
    .getMainAppTarget()
    ?.getSourcesBuildPhase()
    .props.files.map(buildFile => buildFile.props.fileRef?.props.path);
  assert(
    sourcePaths?.includes(`Evenfare/${className}.swift`),
    `The Sources phase lacks the scene delegate ${className}`
  );
}

function checkAssetSet(contentsPath: string) {
  const { images = [] } = JSON.parse(readText(contentsPath)) as {
    images?: { filename: string }[];
  };
  assertPathsExist(
    path.dirname(contentsPath),
    images.map(image => image.filename)
  );
}

export function checkIosProject(): string {
  for (const filePath of ['ios/Evenfare', 'ios/Evenfare.xcodeproj'].flatMap(
    listFiles
  )) {
    if (/\.(plist|xcprivacy|storyboard|xcscheme)$/.test(filePath))
      readXmlText(filePath);
    if (filePath.endsWith('Contents.json')) checkAssetSet(filePath);
  }

  const project = XcodeProject.open(resolveMobilePath(PROJECT_PATH));
  checkFileReferences(project);
  checkFonts(project);
  checkSceneDelegate(project);

  assertPathsExist(
    '.',
    listCaptures(readText(PROJECT_PATH), /ENTRY_FILE = (.+);/g)
  );
  assertPathsExist(
    'ios',
    listCaptures(readText('ios/Podfile'), /:path => '(.+)'/g)
  );
  return 'files parse, paths exist and fonts are bundled';
}
