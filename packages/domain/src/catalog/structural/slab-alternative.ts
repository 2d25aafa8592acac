import { defineGroup } from "../define-group"
import { layerThicknessInput, stripFootingInputs } from "../inputs"
import { slabBaseText, slabOnGradeText, thickenedEdgeFootingText } from "./slab-alternative-text"

export const structuralSlabAlternativeItems = defineGroup("structural", "Slab alternative", [
  {
    id: "slab-base",
    name: "Compacted gravel base",
    tutorialStep: 4,
    prerequisites: [["foundation-excavation"]],
    placementKind: "area",
    verticalZone: "underground",
    hosts: ["foundation-excavation"],
    inputSchema: [layerThicknessInput],
    shape: "fill",
    body: { width: 4, depth: 4, height: { inputName: "thicknessM" }, offsetM: 0.9, isHung: true },
    ...slabBaseText,
  },
  {
    id: "thickened-edge-footing",
    name: "Thickened slab edge",
    tutorialStep: 4,
    prerequisites: [["footing-trench"]],
    placementKind: "line",
    verticalZone: "underground",
    hosts: ["footing-trench"],
    traits: ["footing", "concrete"],
    checkType: "footing",
    inputSchema: stripFootingInputs,
    shape: "concrete",
    body: { width: { inputName: "widthM" }, depth: 4, height: 1, offsetM: 0 },
    ...thickenedEdgeFootingText,
  },
  {
    id: "slab-on-grade",
    name: "Slab on grade",
    tutorialStep: 4,
    prerequisites: [
      ["slab-base"],
      ["ground-vapor-retarder"],
      ["thickened-edge-footing", "foundation-wall"],
    ],
    placementKind: "area",
    verticalZone: "foundation",
    hosts: ["slab-base"],
    traits: ["slab", "concrete"],
    inputSchema: [layerThicknessInput],
    shape: "concrete",
    body: { width: 4, depth: 4, height: { inputName: "thicknessM" }, offsetM: 0.5, isHung: true },
    ...slabOnGradeText,
  },
])
