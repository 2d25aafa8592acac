import { catalogItems } from "../../catalog"
import { sceneSchema } from "../scene-schema"
import { buildItemPicture } from "./build-item-picture"

describe.each(["light", "dark"])("in the %s theme", (theme) => {
  function listItemIds(matchesPicture) {
    return catalogItems
      .map((item) => item.id)
      .filter((itemId) => matchesPicture(buildItemPicture(itemId, theme)))
  }

  test("every item has a valid picture", () => {
    const isInvalid = (picture) =>
      !sceneSchema.safeParse(picture).success || /NaN|Infinity/.test(JSON.stringify(picture))
    expect(listItemIds(isInvalid)).toEqual([])
  })

  test("every picture has between 3 and 50 paths", () => {
    expect(listItemIds(({ paths }) => paths.length < 3 || paths.length > 50)).toEqual([])
  })
})
