import { readdirSync, readFileSync } from 'node:fs';
import { DomUtils, parseDocument } from 'htmlparser2';

/** The text of each file of the native projects, by its path from the repository's root. */
export type Project = ReadonlyMap<string, string>;

export type XmlElement = ReturnType<typeof DomUtils.findAll>[number];

const GENERATED = /^(\..*|build|DerivedData|Pods|vendor|xcuserdata)$/;

export function readProject(): Project {
  const paths = [...filesUnder('android'), ...filesUnder('ios')];
  return new Map(paths.map(path => [path, readFileSync(path, 'utf8')]));
}

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(entry => !GENERATED.test(entry.name))
    .flatMap(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}

export function elementsIn(xml = ''): XmlElement[] {
  return DomUtils.findAll(() => true, parseDocument(xml, { xmlMode: true }));
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
