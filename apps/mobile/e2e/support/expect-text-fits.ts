import { expect, type Page } from "@playwright/test"

/** Runs in the page. Lists the words that wrap in the middle because their container is narrower. */
function listSplitWords() {
  const splitWords: string[] = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  const range = document.createRange()
  while (walker.nextNode()) {
    const textNode = walker.currentNode
    for (const { 0: word, index } of (textNode.textContent ?? "").matchAll(/\w+/g)) {
      range.setStart(textNode, index)
      range.setEnd(textNode, index + word.length)
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top))
      if (lineTops.size > 1) splitWords.push(word)
    }
  }
  return splitWords
}

/** Asserts that no word is split across lines and that no numeric field clips its value. */
export async function expectTextFits(page: Page, screenName: string) {
  const clippedValues = await page
    .locator("input[inputmode=decimal], input[inputmode=numeric]")
    .evaluateAll((inputs: HTMLInputElement[]) =>
      inputs.filter((input) => input.scrollWidth > input.clientWidth).map((input) => input.value),
    )
  expect.soft(await page.evaluate(listSplitWords), `split words on ${screenName}`).toEqual([])
  expect.soft(clippedValues, `clipped values on ${screenName}`).toEqual([])
}
