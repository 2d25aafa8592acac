import fc from "fast-check"

import { getCatalogItem, type ItemId, itemIds } from "../src/catalog"
import { type Command, listConnections, type ProjectDocument } from "../src/commands"
import { createDraft, type PlacedComponent, positionAt, withInputs } from "../src/project"

/** Makes a command for the document as it stands when the command's turn comes. */
type CommandFactory = (document: ProjectDocument) => Command

/** Items that conflict with, connect to and carry each other. */
const INTERACTING_ITEM_IDS: ItemId[] = [
  "beam",
  "post",
  "pad-footing",
  "floor-joist",
  "exterior-stud-wall",
  "supply-trunk-duct",
  "air-handler",
  "branch-drain",
  "drain-stack",
  "toilet",
  "branch-circuit",
  "receptacle",
  "service-panel",
]

const itemId = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...INTERACTING_ITEM_IDS) },
  { weight: 1, arbitrary: fc.constantFrom(...itemIds) },
)
const coordinate = fc.integer({ min: 12, max: 18 }).map((stepCount) => stepCount / 4)
const point = fc.record({ x: coordinate, y: coordinate })

function pickElement<Element>(elements: readonly Element[], index: number) {
  return elements[index % elements.length]
}

/** Falls back to "undo" when the document has nothing for the command to act on. */
function createComponentArbitrary<Value>(
  arbitrary: fc.Arbitrary<Value>,
  createCommand: (
    component: PlacedComponent,
    value: Value,
    document: ProjectDocument,
  ) => Command | undefined,
) {
  return fc.tuple(fc.nat(), arbitrary).map(([index, value]): CommandFactory => (document) => {
    const component = pickElement(document.components, index)
    return (component && createCommand(component, value, document)) ?? { type: "undo" }
  })
}

function createEdit(draft: PlacedComponent): Command {
  return { type: "edit", edits: [{ componentId: draft.id, draft }] }
}

const placement = fc.tuple(itemId, point).map(([id, center]): CommandFactory => ({ project }) => ({
  type: "place",
  drafts: [positionAt(createDraft(id, project), center)],
}))

const inputEdit = createComponentArbitrary(fc.nat(), (component, index) => {
  const input = pickElement(getCatalogItem(component.itemId).inputSchema, index)
  return input && createEdit(withInputs(component, { [input.name]: input.max }))
})

const connectionToggle = createComponentArbitrary(fc.nat(), (component, index, document) => {
  const candidates = listConnections(document, component).flatMap(
    (connection) => connection.candidates,
  )
  const targetId = pickElement(candidates, index)?.component.id
  if (!targetId) return undefined
  const type = component.connectedTo.includes(targetId) ? "disconnect" : "connect"
  return { type, componentId: component.id, targetId }
})

const conflictResolution = fc
  .tuple(fc.nat(), fc.constantFrom("reroute", "resize", "accept", "undo"))
  .map(([index, resolution]): CommandFactory => ({ conflicts }) => ({
    type: "resolveConflict",
    conflictId: pickElement(conflicts, index)?.id ?? "",
    resolution,
  }))

const fixedCommand = fc
  .constantFrom<Command>(
    { type: "undo" },
    { type: "redo" },
    { type: "updateProject", changes: { climateZone: 7 } },
  )
  .map(
    (command): CommandFactory =>
      () =>
        command,
  )

export const commandFactoryArbitrary = fc.oneof(
  { weight: 8, arbitrary: placement },
  { weight: 2, arbitrary: conflictResolution },
  createComponentArbitrary(point, (component, center) => createEdit(positionAt(component, center))),
  createComponentArbitrary(fc.constantFrom("delete", "duplicate"), ({ id }, type) => ({
    type,
    componentId: id,
  })),
  inputEdit,
  connectionToggle,
  fixedCommand,
)
