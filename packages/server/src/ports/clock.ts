/** The source of business time. Services never call `Date.now()` or SQL's `now()`. */
export interface Clock {
  now(): Date;
}
