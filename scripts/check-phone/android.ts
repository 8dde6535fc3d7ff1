import { captures, elementsIn, type Project } from './project';

export interface Library {
  readonly name: string;
  readonly manifests: readonly string[];
}

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** The Gradle dependency behind each AndroidX package that the Kotlin may import. */
const ANDROIDX: Partial<Record<string, string>> = {
  'androidx.core.splashscreen': 'androidx.core:core-splashscreen',
  'androidx.core.view': 'com.facebook.react:react-android',
};

function permissionsIn(
  manifest?: string,
): { name: string; removed: boolean }[] {
  return elementsIn(manifest)
    .filter(element => element.name.startsWith('uses-permission'))
    .map(({ attribs }) => ({
      name: String(attribs['android:name']).replace('android.permission.', ''),
      removed: attribs['tools:node'] === 'remove',
    }));
}

/** Merges as Gradle does: the release manifest outranks the main one, which outranks the libraries. */
export function permissionFaults(
  project: Project,
  libraries: readonly Library[],
  explained: readonly string[],
): string[] {
  const isKept = new Map(
    [MANIFEST, RELEASE_MANIFEST]
      .flatMap(path => permissionsIn(project.get(path)))
      .map(({ name, removed }) => [name, !removed]),
  );
  return [
    ...[...isKept]
      .filter(([name, kept]) => kept && !explained.includes(name))
      .map(
        ([name]) => `The release has ${name}, which Settings does not explain`,
      ),
    ...explained
      .filter(name => !isKept.get(name))
      .map(name => `Settings explains ${name}, which the release lacks`),
    ...libraries.flatMap(library =>
      library.manifests
        .flatMap(permissionsIn)
        .filter(({ name, removed }) => !removed && !isKept.has(name))
        .map(
          ({ name }) =>
            `${library.name} declares ${name}, which is neither kept nor removed`,
        ),
    ),
  ];
}

export function backupFaults(project: Project): string[] {
  const application = elementsIn(project.get(MANIFEST)).find(
    element => element.name === 'application',
  );
  const unset = Object.entries({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  })
    .filter(([name, value]) => application?.attribs[name] !== value)
    .map(([name, value]) => `${name} must be "${value}"`);

  const exclusions = elementsIn(
    project.get(`${MAIN}/res/xml/data_extraction_rules.xml`),
  ).filter(({ name, attribs }) => name === 'exclude' && attribs.path === '.');
  const copied = ['cloud-backup', 'device-transfer'].flatMap(route => {
    const excluded = exclusions
      .filter(
        ({ parent }) => parent && 'name' in parent && parent.name === route,
      )
      .map(({ attribs }) => attribs.domain);
    return BACKUP_DOMAINS.filter(domain => !excluded.includes(domain)).map(
      domain => `${route} does not exclude the ${domain} domain`,
    );
  });
  return [...unset, ...copied];
}

export function androidFileFaults(project: Project): string[] {
  const sources = [...project].filter(
    ([path]) => path.startsWith(MAIN) && /\.(xml|kt)$/.test(path),
  );
  const defined = new Set(
    [...project].flatMap(([path, text]) => definedBy(path, text)),
  );
  return sources.flatMap(([path, text]) =>
    namedIn(text)
      .filter(name => !defined.has(name))
      .map(name => `${path} names ${name}, which is missing`),
  );
}

export function dependencyFaults(project: Project): string[] {
  const declared = captures(
    project.get('android/app/build.gradle') ?? '',
    /^\s*implementation\("([^:"]+:[^:"]+)/gm,
  );
  return [...project].flatMap(([path, text]) =>
    captures(text, /^import (androidx(?:\.[a-z]\w*)+)\./gm)
      .filter(name => !declared.includes(ANDROIDX[name] ?? ''))
      .map(name => `${path} imports ${name}, from no known dependency`),
  );
}

/** Resources read `type/name`, and the app's own classes `.Name`. */
function definedBy(path: string, text: string): string[] {
  const [, source] =
    /java\/com\/privacynotes\/mobile(\/.+)\.kt$/.exec(path) ?? [];
  if (source) return [source.replaceAll('/', '.')];
  if (path.startsWith(`${MAIN}/res/values/`)) {
    return elementsIn(text).map(({ name, attribs }) =>
      [name, attribs.name].join('/'),
    );
  }
  const file = /\/res\/([a-z]+)[^/]*\/(\w+)\./.exec(path);
  return file ? [file.slice(1).join('/')] : [];
}

function namedIn(text: string): string[] {
  return [
    ...captures(text, /[">]@([a-z]+\/[\w.]+)/g),
    ...captures(text, /(?<![\w.])R\.([a-z]+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
    ...captures(text, /android:name="(\.[\w.]+)"/g),
    // Codegen writes the specs package during the build.
    ...captures(
      text,
      /(?:import |targetClass=")com\.privacynotes\.mobile(?!\.specs\.)([\w.]+)/g,
    ),
  ];
}
