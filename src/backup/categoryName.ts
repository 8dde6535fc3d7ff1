import { checkCategoryName } from '../model/category';

/** The name as it would be stored, or null for one that no category may have. */
export function nameIfValid(typed: string): string | null {
  try {
    return checkCategoryName(typed, []);
  } catch {
    return null;
  }
}
