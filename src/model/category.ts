import { LIMITS } from './limits';
import { lengthOf, singleSpaced } from './text';

export interface Category {
  readonly id: string;
  readonly name: string;
  readonly color: string;
  readonly createdAt: string;
}

export type CategoryNameFault = 'empty' | 'tooLong' | 'taken';

export class InvalidCategoryName extends Error {
  constructor(readonly fault: CategoryNameFault) {
    super(`Invalid category name: ${fault}`);
  }
}

/** The two chips that stand beside the categories. */
const RESERVED_NAMES = ['All', 'Uncategorised'];

/** Equal for names that differ only in case or in Unicode form. Accents count. */
export function categoryKeyOf(name: string): string {
  return name
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');
}

/** Returns the name as it is stored, or throws `InvalidCategoryName`. */
export function checkCategoryName(
  typed: string,
  otherNames: readonly string[],
): string {
  const name = singleSpaced(typed);
  if (name === '') throw new InvalidCategoryName('empty');
  if (lengthOf(name) > LIMITS.categoryName) {
    throw new InvalidCategoryName('tooLong');
  }
  const taken = [...RESERVED_NAMES, ...otherNames].map(categoryKeyOf);
  if (taken.includes(categoryKeyOf(name))) {
    throw new InvalidCategoryName('taken');
  }
  return name;
}

/** The name as it would be stored, or null for one that no category may have. */
export function nameIfValid(typed: string): string | null {
  try {
    return checkCategoryName(typed, []);
  } catch {
    return null;
  }
}
