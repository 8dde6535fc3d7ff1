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
