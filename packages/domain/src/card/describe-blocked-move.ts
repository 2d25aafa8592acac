import { getCatalogItem, getItemNoun, getNameForm, type ItemId } from "../catalog"
import type { BlockedMove } from "../commands"
import { joinPhrases } from "../units"

/** A vowel, or an abbreviation whose first letter is spoken with one, as in "an RG-6 cable". */
const VOWEL_SOUND_PATTERN = /^(?:[aeiou]|[AEFHILMNORSX][A-Z])/

const SINGULAR_WORDS = { pronoun: "It", need: "needs", unlock: "unlocks", belong: "belongs" }
const PLURAL_WORDS = { pronoun: "They", need: "need", unlock: "unlock", belong: "belong" }

/** The article with its trailing space. Empty for a plural or a mass noun. */
function getArticlePrefix(itemId: ItemId): string {
  const form = getNameForm(itemId)
  if (form === "plural" || form === "mass") return ""
  return VOWEL_SOUND_PATTERN.test(getItemNoun(itemId)) ? "an " : "a "
}

/** "a sill plate", "an air handler", "anchor bolts" or "house wrap". */
export function getIndefiniteNoun(itemId: ItemId): string {
  return getArticlePrefix(itemId) + getItemNoun(itemId)
}

/** Alternatives share their article when all take the same one: "a foundation wall or sill plate". */
function describeAlternatives(itemIds: readonly ItemId[]): string {
  const sharesArticle = new Set(itemIds.map(getArticlePrefix)).size === 1
  const phrases = itemIds.map((itemId, index) =>
    sharesArticle && index > 0 ? getItemNoun(itemId) : getIndefiniteNoun(itemId),
  )
  return joinPhrases(phrases, "or")
}

/** One paragraph for each missing prerequisite, or a single one for a step lock. */
export function describeBlockedMove(move: BlockedMove): string[] {
  const { name, tutorialStep } = getCatalogItem(move.itemId)
  const subject = name.replace(/ \(.*\)$/, "")
  const form = getNameForm(move.itemId)
  const words = form === "plural" || form === "compound" ? PLURAL_WORDS : SINGULAR_WORDS

  switch (move.cause) {
    case "prerequisite":
      return move.missingPrerequisites.map(({ alternatives, reason }, index) => {
        const opening = index === 0 ? subject : `${words.pronoun} also`
        return `${opening} ${words.need} ${describeAlternatives(alternatives)}. ${reason}`
      })
    case "laterStep":
      return [
        `${subject} ${words.unlock} at step ${tutorialStep} of the tutorial. Go on to that step, or switch to free build.`,
      ]
    case "earlierStep":
      return [
        `${subject} ${words.belong} to step ${tutorialStep}, which is finished. Switch to free build to add more.`,
      ]
  }
}
