import { catalogItems } from "./catalog-items"
import { getDiscipline } from "./disciplines"
import type { CatalogItem } from "./types"

type Words = readonly string[]
type WordMatcher = (word: string, queryWord: string) => boolean

interface SearchEntry {
  readonly item: CatalogItem
  readonly name: Words
  readonly synonyms: readonly Words[]
  /** The words of the name, the synonyms, the group and the discipline. */
  readonly allWords: Words
}

/** A shorter stem begins too many unrelated words: "gas" must not find "gable". */
const MIN_PREFIX_STEM_LENGTH = 3

function splitWords(text: string): Words {
  return (
    text
      .toLowerCase()
      .replace(/×/g, "x")
      .match(/[a-z0-9]+/g) ?? []
  )
}

/** Gives a singular and its plural one form: "truss" and "trusses", "battery" and "batteries". */
function getStem(word: string): string {
  return word.endsWith("ss")
    ? word
    : word.replace(/(..)ies$/, "$1y").replace(/^(.{2,}?)(?:es|e|s)$/, "$1")
}

function isSameWord(word: string, queryWord: string): boolean {
  return word[0] === queryWord[0] && getStem(word) === getStem(queryWord)
}

function startsWithWord(word: string, queryWord: string): boolean {
  if (word[0] !== queryWord[0]) return false
  const stem = getStem(queryWord)
  return word.startsWith(stem.length >= MIN_PREFIX_STEM_LENGTH ? stem : queryWord)
}

function isSamePhrase(words: Words, query: Words): boolean {
  return isSameWord(words.join(""), query.join(""))
}

/** Spaces are optional on both sides: "heatpump" finds "heat pump", and "dry wall" "drywall". */
function containsQuery(words: Words, query: Words, matchesWord: WordMatcher): boolean {
  const containsWord = (queryWord: string): boolean =>
    words.some(
      (word, index) =>
        matchesWord(word, queryWord) || matchesWord(word + (words[index + 1] ?? ""), queryWord),
    )
  return query.every(containsWord) || (query.length > 1 && containsWord(query.join("")))
}

/** From the best kind of match to the weakest. */
const MATCH_TIERS: readonly ((entry: SearchEntry, query: Words) => boolean)[] = [
  ({ name }, query) => isSamePhrase(name, query),
  ({ name }, query) => containsQuery(name, query, isSameWord),
  ({ synonyms }, query) => synonyms.some((words) => isSamePhrase(words, query)),
  ({ synonyms }, query) => synonyms.some((words) => containsQuery(words, query, isSameWord)),
  ({ name }, query) => containsQuery(name, query, startsWithWord),
  ({ synonyms }, query) => synonyms.some((words) => containsQuery(words, query, startsWithWord)),
  ({ allWords }, query) => containsQuery(allWords, query, startsWithWord),
]

function createSearchEntry(item: CatalogItem): SearchEntry {
  const name = splitWords(item.name)
  const synonyms = item.synonyms.map(splitWords)
  const headings = splitWords(`${item.parentGroup} ${getDiscipline(item.disciplineId).name}`)
  return { item, name, synonyms, allWords: [...name, ...synonyms.flat(), ...headings] }
}

const searchEntries = catalogItems.map(createSearchEntry)

/** The items that match `queryText`, best match first and in catalog order within a tier. */
export function searchCatalog(queryText: string): CatalogItem[] {
  const query = splitWords(queryText)
  if (query.length === 0) return []
  const itemsByTier = MATCH_TIERS.map((): CatalogItem[] => [])
  for (const entry of searchEntries) {
    itemsByTier[MATCH_TIERS.findIndex((matches) => matches(entry, query))]?.push(entry.item)
  }
  return itemsByTier.flat()
}
