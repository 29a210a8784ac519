import isEqual from 'fast-deep-equal';

/** The fields of `after` that differ from those of `before`. */
export const changesBetween = <Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(([key, value]) => !isEqual(value, before[key as keyof Fields])),
  ) as Partial<Fields>;
