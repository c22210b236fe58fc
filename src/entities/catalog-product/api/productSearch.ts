import type { SqlExecutor } from '@/shared/ports'
import type { CatalogProduct } from '../model/catalogProduct'
import { listQueryWords, MIN_QUERY_LENGTH, toSearchText } from '../model/searchTerms'
import { foldSpelling, getSearchStem } from '../model/spelling'
import { getStemText, listStemTokens } from '../model/substanceKey'
import { selectProducts } from './productRepository'

/** Folding merges letters, and a shorter stem occurs in too many unrelated names. */
const MIN_STEM_LENGTH = 4

function createWordCondition(word: string) {
  const stem = getSearchStem(word)
  const isNumber = /^\d/.test(word)
  if (!isNumber && stem.length >= MIN_STEM_LENGTH) {
    return { sql: 'instr(searchText, ?) OR instr(foldedText, ?)', parameters: [word, stem] }
  }
  const mustStartWord = isNumber || word.length < MIN_QUERY_LENGTH
  return { sql: 'instr(searchText, ?)', parameters: [mustStartWord ? ` ${word}` : word] }
}

function createFilter(words: readonly string[]) {
  const conditions = words.map(createWordCondition)
  const stemTokens = listStemTokens(words)
  const condition = conditions.map(({ sql }) => `(${sql} OR instr(foldedText, ?))`).join(' AND ')
  return {
    // The subquery scans the index of the two texts, which is a fraction of the table's size.
    sql: `catalogProducts.rowid IN (SELECT rowid FROM catalogProducts WHERE ${condition || 'FALSE'})`,
    parameters: conditions.flatMap(({ parameters }, index) => [...parameters, stemTokens[index]!]),
    stemTokens,
  }
}

/**
 * Finds the products whose name, substances, strength or form hold every word of `query`. Matches
 * in the name precede single substances, then combinations. Within each, a whole last word precedes a
 * partial one, and an original product precedes its parallel imports.
 */
export function searchProducts(
  executor: SqlExecutor,
  query: string,
  { limit, offset }: { limit: number; offset: number },
): Promise<CatalogProduct[]> {
  const words = listQueryWords(query)
  const filter = createFilter(words)
  const leadingWord = words.find(word => /^\D/.test(word)) ?? ''
  const leadingStem = getSearchStem(leadingWord)
  return selectProducts(
    executor,
    `WHERE ${filter.sql}
     ORDER BY
       CASE
         WHEN instr(searchName, ?) = 1 THEN 0
         WHEN instr(' ' || searchName, ?) OR instr(foldedText, ?) = 1 THEN 1
         WHEN instr(foldedText, ?) OR instr(foldedText, ?)
           THEN min(json_array_length(activeSubstances), 2) + 1
         ELSE 4
       END,
       instr(searchText || ' ', ?) = 0,
       searchName, procedureType = 'IR', form, CAST(replace(strength, ',', '.') AS REAL), id
     LIMIT ? OFFSET ?`,
    [
      ...filter.parameters,
      words.join(' '),
      ` ${leadingWord}`,
      leadingStem,
      ` ${leadingStem}`,
      filter.stemTokens[words.indexOf(leadingWord)] ?? '',
      ` ${words.at(-1)} `,
      limit,
      offset,
    ],
  )
}

/** Names of the substances that match `query`, those with the most products first. */
export async function searchSubstanceNames(
  executor: SqlExecutor,
  query: string,
): Promise<string[]> {
  const words = listQueryWords(query)
  const filter = createFilter(words)
  const rows = await executor.execute<{ value: string }>(
    `SELECT value FROM catalogProducts, json_each(activeSubstances)
     WHERE ${filter.sql} GROUP BY value ORDER BY count(*) DESC, value LIMIT 200`,
    filter.parameters,
  )
  // The rows also hold the other substances of each matching combination.
  return rows
    .map(row => row.value)
    .filter(name =>
      words.every(
        (word, index) =>
          ` ${toSearchText(name)}`.includes(` ${word}`) ||
          (word.length >= MIN_QUERY_LENGTH && foldSpelling(name).includes(getSearchStem(word))) ||
          getStemText(name).includes(filter.stemTokens[index]!),
      ),
    )
}
