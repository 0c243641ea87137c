/** Returns a copy with `value` removed if present, and appended otherwise. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

/** Returns a copy with the element at `fromIndex` moved to `toIndex`. */
export function moveElement<Value>(
  values: readonly Value[],
  fromIndex: number,
  toIndex: number,
): Value[] {
  const movedValues = [...values];
  movedValues.splice(toIndex, 0, ...movedValues.splice(fromIndex, 1));
  return movedValues;
}
