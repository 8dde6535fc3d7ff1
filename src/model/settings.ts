export const SORT_ORDERS = ['modified', 'created', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface Settings {
  readonly sort: SortOrder;
  readonly checkedToBottom: boolean;
  readonly confirmDelete: boolean;
  readonly keepDeleted: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  sort: 'modified',
  checkedToBottom: false,
  confirmDelete: true,
  keepDeleted: false,
};
