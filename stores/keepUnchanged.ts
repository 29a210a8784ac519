import isEqual from 'fast-deep-equal/es6';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  Object(value).constructor === Object && !!value;

const keyOf = (item: unknown, index: number): unknown => (isRecord(item) && item.id) || index;

/** Equal to `fresh`, but made of the parts of `shown` that are the same, so that their views rest. */
export function keepUnchanged<Value>(shown: unknown, fresh: Value): Value {
  if (isEqual(shown, fresh)) return shown as Value;
  if (Array.isArray(shown) && Array.isArray(fresh)) {
    const byKey = new Map(shown.map((item, index) => [keyOf(item, index), item]));
    return fresh.map((item, index) => keepUnchanged(byKey.get(keyOf(item, index)), item)) as Value;
  }
  if (!isRecord(shown) || !isRecord(fresh)) return fresh;
  return Object.fromEntries(
    Object.entries(fresh).map(([name, value]) => [name, keepUnchanged(shown[name], value)]),
  ) as Value;
}
