export class StorageFull extends Error {}

export class DatabaseDamaged extends Error {}

export class DatabaseTooNew extends Error {}

export class NoteMissing extends Error {}
