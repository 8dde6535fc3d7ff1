export default {
  add: 'Add item',
  itemText: 'Item text',
  emptyItem: 'Empty item',
  progress: '{{done, number}}/{{total, number}} done',
  progressBar: 'Progress',
  reorder: 'Reorder {{item}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  deleteItem: 'Delete item',
  uncheckAll: 'Uncheck all',
  deleteChecked: 'Delete checked',
  deleted_one: 'Deleted {{count, number}} item',
  deleted_other: 'Deleted {{count, number}} items',
  unchecked_one: 'Unchecked {{count, number}} item',
  unchecked_other: 'Unchecked {{count, number}} items',
  tooLateToUndo: "That can't be undone any more.",
  notAdded: {
    tooManyItems:
      'Nothing was added. A checklist holds up to {{limit, number}} items, and this would make {{total, number}}.',
    itemTooLong:
      'Nothing was added. An item holds up to {{limit, number}} characters, and the line "{{start}}…" has {{total, number}}.',
  },
};
