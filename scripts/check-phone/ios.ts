import { basename } from 'node:path';
import { DomUtils } from 'htmlparser2';
import { captures, elementsIn, type Project, type XmlElement } from './project';

const APP = 'ios/PrivacyNotes';
const XCODE_PROJECT = `${APP}.xcodeproj/project.pbxproj`;
const MICROPHONE = 'NSMicrophoneUsageDescription';
const OPENS_THE_APP_UP =
  /UsageDescription$|^(UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|UISupportsDocumentBrowser|RNNitroSQLite_\w+)$/;

function plistValues(plist?: string): Map<string, XmlElement | null> {
  return new Map(
    elementsIn(plist)
      .filter(element => element.name === 'key')
      .map(key => [
        DomUtils.textContent(key),
        DomUtils.nextElementSibling(key),
      ]),
  );
}

export function iosPrivacyFaults(project: Project): string[] {
  const info = plistValues(project.get(`${APP}/Info.plist`));
  const manifest = plistValues(project.get(`${APP}/PrivacyInfo.xcprivacy`));
  const faults = [...info.keys()]
    .filter(key => key !== MICROPHONE && OPENS_THE_APP_UP.test(key))
    .map(key => `Info.plist must not set ${key}`);
  if (!info.has(MICROPHONE)) faults.push(`Info.plist lacks ${MICROPHONE}`);
  if (manifest.get('NSPrivacyTracking')?.name !== 'false') {
    faults.push('The privacy manifest must rule out tracking');
  }
  if (manifest.get('NSPrivacyCollectedDataTypes')?.children.length !== 0) {
    faults.push('The privacy manifest must declare no collected data');
  }
  return faults;
}

export function iosFileFaults(project: Project): string[] {
  const xcode = project.get(XCODE_PROJECT) ?? '';
  const paths = [...project.keys()].filter(path => path.startsWith('ios/'));
  const referenced = captures(xcode, /path = "?(PrivacyNotes\/[^";]+)/g).map(
    path => `ios/${path}`,
  );

  const isBuilt = (path: string, phase: string): boolean =>
    referenced.includes(path) &&
    xcode.includes(`/* ${basename(path)} in ${phase} */,`);
  const leftOut = (kind: RegExp, phase: string): string[] =>
    paths
      .filter(path => kind.test(path) && !isBuilt(path, phase))
      .map(path => `${path} is not in the Xcode project's ${phase}`);

  return [
    ...referenced
      .filter(
        path =>
          !paths.some(file => file === path || file.startsWith(`${path}/`)),
      )
      .map(path => `The Xcode project names ${path}, which is missing`),
    ...leftOut(/\.(swift|mm?|c|cpp)$/, 'Sources'),
    ...leftOut(/\.(storyboard|strings|xcprivacy)$/, 'Resources'),
    ...paths.flatMap(path =>
      assetsNamedBy(path, project.get(path) ?? '')
        .filter(asset => !project.has(asset))
        .map(asset => `${path} names ${asset}, which is missing`),
    ),
  ];
}

function assetsNamedBy(path: string, text: string): string[] {
  const sets = (kind: string, pattern: RegExp): string[] =>
    captures(text, pattern).map(
      name => `${APP}/Images.xcassets/${name}.${kind}/Contents.json`,
    );
  return [
    ...sets('appiconset', /APPICON_NAME = (\w+)/g),
    ...sets('imageset', /(?:<image name=|UIImage\(named: )"(\w+)/g),
    ...sets(
      'colorset',
      /(?:<namedColor name="|UIColor\(named: "|COLOR_NAME = )(\w+)/g,
    ),
    ...captures(text, /"filename" ?: "([^"]+)/g).map(name =>
      path.replace('Contents.json', name),
    ),
    ...captures(
      text,
      /(?:StoryboardName<\/key>\s*<string>|UIStoryboard\(name: ")(\w+)/g,
    ).map(name => `${APP}/${name}.storyboard`),
  ];
}
