import { normalizeText } from '@/shared/lib/text'

const MILLIGRAMS_PER_UNIT: Record<string, number> = { g: 1000, mg: 1, mcg: 0.001 }

/** Removes the error of binary floating point from a converted amount. */
function formatAmount(amount: number): string {
  return String(Number(amount.toPrecision(10)))
}

/**
 * A comparison form in which equal strengths are equal strings: masses are in milligrams and
 * concentrations are per 1 ml or 1 g. Empty for a missing strength.
 */
export function normalizeStrength(strength: string): string {
  const text = normalizeText(strength)
    .replace(/(\d)[ .](?=000\b)|(\d) (?=\d{3}\b)/g, '$1$2')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/mi[ck]rogram[a-z]*|[µμu]g\b/g, 'mcg')
    .replace(/mill?igram[a-z]*/g, 'mg')
    .replace(/j\.? ?m\b\.?|i\.u\.?|j\b\.?/g, 'iu')
    .replace(/dawk[a-z]*( inh[a-z.]*| odmierzona| donosowa)?/g, 'dose')
    .replace(/ |^-$/g, '')
    // A trailing parenthesis with a number restates the strength: `10 mg/g (1%)`.
    .replace(/([a-z%])\(\d[^()]*\)$/, '$1')
  const [, amounts = text, divisor = '1', divisorUnit] =
    /^([^/]+)\/(\d*\.?\d+)?(ml|g)$/.exec(text) ?? []
  const convertedAmounts = amounts
    .replace(/[()]/g, '')
    .replace(/(\d*\.?\d+)(mcg|mg|g(?!bq))?/g, (_match, amount: string, unit?: string) => {
      const factor = unit ? MILLIGRAMS_PER_UNIT[unit]! : 1
      return formatAmount((Number(amount) * factor) / Number(divisor)) + (unit ? 'mg' : '')
    })
  return divisorUnit ? `${convertedAmounts}/${divisorUnit}` : convertedAmounts
}
