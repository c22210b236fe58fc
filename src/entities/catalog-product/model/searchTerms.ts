import { uniq } from 'es-toolkit'
import { normalizeText } from '@/shared/lib/text'

export const MIN_QUERY_LENGTH = 3

const MAX_QUERY_LENGTH = 120
const MAX_QUERY_WORD_COUNT = 12

/** Words and numbers separated by single spaces, so that `2,5mg` equals `2.5 mg`. */
export function toSearchText(text: string): string {
  const words = normalizeText(text).match(/[a-z]+\d*|\d+([.,]\d+)?/g) ?? []
  return words.join(' ').replace(/,/g, '.')
}

export function listQueryWords(query: string): string[] {
  const words = toSearchText(query.slice(0, MAX_QUERY_LENGTH)).match(/\S+/g) ?? []
  return uniq(words).slice(0, MAX_QUERY_WORD_COUNT)
}

export function isSearchableQuery(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH
}

/**
 * The register matches one phrase in one field, so it is asked for one word and the local search
 * applies the others. `commonName` approximates the start of the Latin spelling of that word.
 */
export function getRegisterTerms(query: string): { name: string; commonName: string } {
  const phrase = query.trim().slice(0, MAX_QUERY_LENGTH)
  const name = phrase.split(/[\s,]+/).find(word => /^\D{3}/.test(word)) ?? phrase
  const commonName = normalizeText(name)
    .replace(/^kwas$/, 'acid')
    .replace(/ks/g, 'x')
    .replace(/k(?!e|al|in)/g, 'c')
    .replace(/(?!^)w/g, 'v')
    .replace(/^(.{3,}?)(y.*|[ae])$/, '$1')
  return { name, commonName }
}
