import { normalizeText } from '@/shared/lib/text'

const MILLIGRAMS_PER_UNIT: Record<string, number> = { g: 1000, mg: 1, mcg: 0.001 }

/** A strength is per dose, sachet or vial whether or not it says so. */
const PER_UNIT_PATTERN =
  /\/ ?(dawk[a-z]*( inh[a-z.]*| odmierzona| donosowa| dostarczona)?|dose|(sasz|fiol)[a-z.]*|system)/g

/** Removes the error of binary floating point from a converted amount. */
function formatAmount(amount: number): string {
  return String(Number(amount.toPrecision(10)))
}

/**
 * A comparison form in which equal strengths are equal strings: masses are in milligrams and
 * concentrations are per 1 ml. 1 g counts as 1 ml, since a percentage can mean either. Empty for a
 * missing strength.
 */
export function normalizeStrength(strength: string): string {
  const text = normalizeText(strength)
    .replace(/(\d)[ .](?=000\b)|(\d) (?=\d{3}\b)/g, '$1$2')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/mi[ck]rogram[a-z]*|[µμu]g\b/g, 'mcg')
    .replace(/mill?igram[a-z]*/g, 'mg')
    .replace(/j\.? ?m\b\.?|i\.u\.?|j\b\.?/g, 'iu')
    .replace(PER_UNIT_PATTERN, '')
    .replace(/ |^-$/g, '')
    // A trailing parenthesis with a number restates the strength: `10 mg/g (1%)`.
    .replace(/([a-z%])\(\d[^()]*\)$/, '$1')
    .replace(/^([\d.]+)%$/, '$1g/100g')
    // Of a divisor that each amount repeats, only the last remains: `5 mg/g + 1 mg/g`.
    .replace(/(\/[\d.]*(?:ml|g))(?=\+.*\1$)/g, '')
  const [, amounts = text, divisor = '1', divisorUnit] =
    /^([^/]+)\/(\d*\.?\d+)?(ml|g)$/.exec(text) ?? []
  const convertedAmounts = amounts
    .replace(/[()]/g, '')
    .replace(/(\d*\.?\d+)(mcg|mg|g(?!bq))?/g, (_match, amount: string, unit?: string) => {
      const factor = unit ? MILLIGRAMS_PER_UNIT[unit]! : 1
      return formatAmount((Number(amount) * factor) / Number(divisor)) + (unit ? 'mg' : '')
    })
  return divisorUnit ? `${convertedAmounts}/ml` : convertedAmounts
}
