import fc from 'fast-check'

/** Text made of a parser's `tokens`, numbers and arbitrary code points. */
export function createTokenTextArbitrary(tokens: readonly string[]): fc.Arbitrary<string> {
  const token = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...tokens) },
    { weight: 3, arbitrary: fc.stringMatching(/^\d{1,4}$/) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 3 }) },
  )
  return fc.array(token, { minLength: 1, maxLength: 8 }).map(parts => parts.join(''))
}

/** Text of `length` characters that repeats one fragment, which provokes regex backtracking. */
export function createRepetitiveTextArbitrary(tokens: readonly string[], length: number) {
  const text = createTokenTextArbitrary(tokens)
  return fc
    .tuple(text, fc.oneof(fc.constantFrom(...tokens), text), text)
    .map(([prefix, fragment, suffix]) => prefix.padEnd(length - suffix.length, fragment) + suffix)
}
