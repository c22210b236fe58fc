import { uniq } from 'es-toolkit'

/** Names that describe a kind of product or a solvent, such as `Produkt złożony` (compound product). */
const PLACEHOLDER_PATTERN =
  /^(produkt|preparat|homeopatyczny|mieszank|species|zestaw|aminokwasy|roztwór|krople|guttae|suppositoria|\w+ unguentum compositum|ekstrahent|szczepionka wieloważna|(wyciągi |pojedyncze )?alerg|[-.\s]*$)/i

const AMOUNT_PATTERN =
  /(^|[\s/])\d[\d.,\s-]{0,20}(%|(mg|g|mcg|µg|ml|mmol|j|iu|i\.u|[mgk]bq|mln|cz|mikrogram\S*)(?![a-z])).*/i

/** A `+`, or a comma, semicolon or `et` before a capitalized name, outside parentheses. */
const SEPARATOR_PATTERN = /(?: \+|\+(?= ?[A-Z])|(?:[,;]| et) (?=[A-Z][a-z]))(?![^()]*\))/

/** Introduces the herbs of a compound extract: `Extractum compositum (1:5) ex:`. */
const EXTRACT_PREFIX_PATTERN = /^.* ex\.?:/

export function isPlaceholderName(name: string): boolean {
  return PLACEHOLDER_PATTERN.test(name)
}

export function removeAmount(name: string): string {
  return name.replace(AMOUNT_PATTERN, '')
}

/**
 * The display names of a product's active substances. The register's substance list is wrong for
 * some products, so it is used only when the common name is a placeholder.
 */
export function listSubstanceNames(commonName: string, substanceList: string): string[] {
  const source = isPlaceholderName(commonName.trim()) ? substanceList : commonName
  const names = source
    .replace(/\s+/g, ' ')
    .split(SEPARATOR_PATTERN)
    .map(name => removeAmount(name.replace(EXTRACT_PREFIX_PATTERN, '')).trim())
  return uniq(names.filter(name => !isPlaceholderName(name)))
}
