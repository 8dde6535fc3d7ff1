import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { isAbsolute, join, relative, sep } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import type { Library } from './android';
import type { Bundle } from './bundle';
import { filesUnder } from './project';

interface Autolinking {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } | null } }
  >;
}

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(program: string, args: readonly string[]): string {
  return execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function reactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return run(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...flags,
  ]);
}

export function linkedLibraries(): Library[] {
  const { dependencies } = JSON.parse(reactNative('config')) as Autolinking;
  return [
    {
      name: 'react-native',
      manifests: manifestsUnder(
        'node_modules/react-native/ReactAndroid/src/main',
      ),
    },
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      manifests: platforms.android
        ? manifestsUnder(platforms.android.sourceDir)
        : [],
    })),
  ];
}

/** Notifee declares its permissions in a manifest inside an AAR, which is a zip. */
function manifestsUnder(folder: string): string[] {
  const isManifest = (path: string): boolean =>
    /AndroidManifest\w*\.xml$/.test(path);
  return filesUnder(folder).flatMap(path => {
    if (isManifest(path)) return [readFileSync(path, 'utf8')];
    if (!path.endsWith('.aar')) return [];
    const entries = unzipSync(readFileSync(path), {
      filter: entry => isManifest(entry.name),
    });
    return Object.values(entries).map(bytes => strFromU8(bytes));
  });
}

export function runCodegen(folder: string): void {
  reactNative('codegen', { path: '.', platform: 'all', outputPath: folder });
}

export function buildBundle(platform: string, folder: string): Bundle {
  const script = join(folder, `${platform}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = join(folder, `${platform}.hbc`);
  reactNative('bundle', {
    platform,
    dev: 'false',
    // As app/build.gradle and .xcode.env do.
    minify: 'true',
    'max-workers': '2',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': sourceMap,
  });
  run(
    join(
      'node_modules/hermes-compiler/hermesc',
      HERMESC[process.platform] ?? 'linux64-bin/hermesc',
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecode,
      script,
    ],
  );
  const { sections } = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  return {
    // Metro's own prelude has a name but no path.
    modules: sections
      .flatMap(section => section.map.sources)
      .filter(isAbsolute)
      .map(path => relative('.', path).replaceAll(sep, '/')),
    bytecodeBytes: statSync(bytecode).size,
  };
}
