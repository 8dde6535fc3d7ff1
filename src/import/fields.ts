import * as v from 'valibot';

const YEAR_1900 = Date.UTC(1900, 0);
const YEAR_3000 = Date.UTC(3000, 0);
const ISO_DATE =
  /^(\d{4})[-/.]?(\d\d)[-/.]?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/;

/** Undefined for what is not JSON. */
export function jsonIn(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch {
    return undefined;
  }
}

export function hasAny(json: unknown, ...keys: string[]): boolean {
  return (
    typeof json === 'object' && json !== null && keys.some(key => key in json)
  );
}

/** Apps leave out fields that are at their default, so each of these may be missing. */
export const text = v.nullish(
  v.union([v.string(), v.pipe(v.number(), v.transform(String))]),
  '',
);

export const flag = lenient(
  value =>
    value === true ||
    value === 1 ||
    (typeof value === 'string' && /^(true|yes|1)$/i.test(value)),
);

export const records = list(v.unknown());

export function list<T>(
  item: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, T[]> {
  return v.nullish(v.array(item), []);
}

/** A list that may also be written as JSON inside a string. */
export function packedList<T>(
  item: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, T[]> {
  const unpack = (value: unknown) =>
    typeof value === 'string' ? (jsonIn(value || '[]') ?? value) : value;
  return v.pipe(lenient(unpack), list(item));
}

/** An ISO 8601 date, or a count of `unitMs` since 1970. Undefined unless it is plausible. */
export function moment(
  unitMs = 1,
): v.GenericSchema<unknown, number | undefined> {
  return lenient(value => momentOf(value, unitMs));
}

export function momentOf(value: unknown, unitMs = 1): number | undefined {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const date =
    typeof value === 'string' && ISO_DATE.exec(value.trim().toUpperCase());
  const at = date ? parseDate(date) : Math.round(Number(value) * unitMs);
  return at !== 0 && at > YEAR_1900 && at < YEAR_3000 ? at : undefined;
}

/** Engines agree on one spelling only. A time with no zone is local. */
function parseDate(parts: RegExpExecArray): number {
  const [, year, month, day, hour = '00', minute = '00', second = '00'] = parts;
  const ms = (parts[7] ?? '').padEnd(3, '0').slice(0, 3);
  const zone = (parts[8] ?? '')
    .replace('UTC', 'Z')
    .replace(/^[+-]\d\d$/, '$&00')
    .replace(/(\d\d)(\d\d)/, '$1:$2');
  return Date.parse(
    `${year}-${month}-${day}T${hour}:${minute}:${second}.${ms}${zone}`,
  );
}

function lenient<T>(read: (value: unknown) => T): v.GenericSchema<unknown, T> {
  return v.pipe(v.optional(v.unknown(), null), v.transform(read));
}
