import { catalogItems } from "./catalog-items"
import { getCatalogItem } from "./get-catalog-item"

const SENTENCE_BOUNDARY = /(?<=[.!?])\s+/
const LIST_SECTION_NAMES = new Set(["commonMistakes", "inspectionPoints"])
const METRIC_QUANTITY = /\d (?:mm|m|km|m²|m³|cm³|[kM]?Pa|k?N|kg|L|°C)(?![a-z])|RSI \d/
const US_QUANTITY = /\([^)]*(?:in|ft|mil|acre|yd|ps[fi]|lb|gal|CFM|fpm|°F|R-\d)[^)]*\)/

const sections = catalogItems.flatMap((item) =>
  Object.entries<string>({ ...item.card }).map(([name, text]) => ({
    itemId: item.id,
    name,
    text,
    sentences: text.split(SENTENCE_BOUNDARY),
  })),
)
const allSentences = sections.flatMap(({ sentences }) => sentences)

test("every card section has two to four sentences or points", () => {
  const invalidSections = sections.filter(
    ({ sentences }) => sentences.length < 2 || sentences.length > 4,
  )

  expect(invalidSections).toEqual([])
})

test("list sections have one point per line and other sections are one paragraph", () => {
  const invalidSections = sections.filter(
    ({ name, text, sentences }) =>
      text !== sentences.join(LIST_SECTION_NAMES.has(name) ? "\n" : " "),
  )

  expect(invalidSections).toEqual([])
})

test("no sentence appears on two cards", () => {
  const sortedSentences = [...allSentences].sort()
  const duplicateSentences = sortedSentences.filter(
    (sentence, index) => sentence === sortedSentences[index - 1],
  )

  expect(duplicateSentences).toEqual([])
})

test("a sentence with a metric quantity also gives US units", () => {
  const metricOnlySentences = allSentences.filter(
    (sentence) => METRIC_QUANTITY.test(sentence) && !US_QUANTITY.test(sentence),
  )

  expect(metricOnlySentences).toEqual([])
})

test("every prerequisite group has one reason", () => {
  const invalidItems = catalogItems.filter(
    (item) => item.prerequisiteReasons.length !== item.prerequisites.length,
  )

  expect(invalidItems.map(({ id }) => id)).toEqual([])
})

test("a blocked floor joist explains that its ends need support", () => {
  expect(getCatalogItem("floor-joist").prerequisiteReasons).toEqual([
    "Its ends need something to rest on.",
  ])
})

test("every item has search synonyms, with no duplicates", () => {
  const invalidItems = catalogItems.filter(
    ({ synonyms }) => synonyms.length === 0 || new Set(synonyms).size < synonyms.length,
  )

  expect(invalidItems.map(({ id }) => id)).toEqual([])
})
