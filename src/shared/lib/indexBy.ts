/** Groups `values` in their order. Unlike in `groupBy`, a value may have no key or several. */
export function indexBy<Value>(
  values: readonly Value[],
  listKeys: (value: Value) => readonly string[],
): Map<string, Value[]> {
  const index = new Map<string, Value[]>()
  for (const value of values) {
    for (const key of listKeys(value)) {
      const group = index.get(key)
      if (group) group.push(value)
      else index.set(key, [value])
    }
  }
  return index
}
