import { sql, type RawBuilder } from 'kysely';

/** The right operand of `=`. Unlike `in`, it accepts an empty list and has one SQL text. */
export function matchAny<T>(values: T[]): RawBuilder<T> {
  return sql`any(${values})`;
}
