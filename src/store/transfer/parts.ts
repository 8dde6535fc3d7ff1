import type { Clock } from '../../ports/clock';
import type { Sql } from '../../ports/sql';
import type { Bodies } from '../bodies/Bodies';
import type { Connection } from '../Connection';

export interface StoreParts {
  readonly connection: Connection;
  readonly sql: Sql;
  readonly bodies: Bodies;
  readonly clock: Clock;
}
