import type { ItemText } from "../types"

export const slabBaseText: ItemText = {
  synonyms: [
    "sub-base",
    "subbase",
    "crushed stone",
    "hardcore",
    "aggregate",
    "base course",
    "capillary break",
  ],
  prerequisiteReasons: ["The stone must lie on firm ground with the soft soil dug away."],
  card: {
    whatItIs:
      "The base is a layer of clean crushed stone under a concrete floor. It is at least 100 mm (4 in) thick.",
    purpose:
      "It gives the slab equally firm support everywhere. The gaps between the stones are too wide to wick groundwater upward.",
    whereUsed:
      "It fills the area inside the footings of a slab house. It can be left out where the natural soil is well-drained sand or gravel.",
    inputs:
      "Draw it over the whole area of the future slab and set its thickness. At 100 mm (4 in), every 10 m² (108 ft²) takes about 1 m³ (1.3 yd³) of stone.",
    installation:
      "Spread the stone evenly and run a plate compactor over it in overlapping passes. Check the level with a laser, since every high spot makes a thin spot in the slab.",
    dependencies:
      "The excavation comes first, and under-slab drains are laid and tested before the stone hides them. The vapour retarder is then rolled out on top.",
    connectedSystems:
      "Drain and water pipes rise through it at the fixture positions. In radon areas the same stone lets soil gas travel to a vent pipe.",
    commonMistakes: [
      "Using dirty fill whose fine particles draw up moisture.",
      "Knocking a drain riser out of place with the compactor.",
    ].join("\n"),
    inspectionPoints: [
      "Test holes show the full depth of stone.",
      "A boot leaves no rut in the compacted surface.",
    ].join("\n"),
  },
}

export const thickenedEdgeFootingText: ItemText = {
  synonyms: [
    "turndown",
    "turned-down footing",
    "monolithic slab",
    "mono slab",
    "edge beam",
    "raft edge",
    "haunch",
  ],
  prerequisiteReasons: ["The trench shapes the deep edge and takes it down to firm soil."],
  card: {
    whatItIs:
      "A thickened edge is a footing formed by making the rim of a slab deeper. Edge and floor are poured together as one piece of concrete.",
    purpose:
      "It carries the exterior walls, which are too heavy for a thin slab. One pour takes the place of a separate footing, wall and floor.",
    whereUsed:
      "It is most common on level lots in warm regions with little frost. Its base sits at least 300 mm (12 in) below undisturbed ground.",
    inputs:
      "You choose the width of the flat bottom for a given wall load and soil pressure. A load of 20 kN/m (1,370 lb/ft), counting the edge's own weight, on 0.40 m (15.7 in) presses on the soil at 50 kPa (1,044 psf).",
    installation:
      "Form the outer face with braced boards and slope the inner face up to the gravel. Run continuous steel, commonly one 13 mm (½ in) bar near the top and one near the bottom.",
    dependencies:
      "Its trench is dug before the gravel and plastic sheet are laid. All buried plumbing must be ready too, because the floor is cast at the same time.",
    connectedSystems:
      "Anchor bolts in its top hold the sill plate. Its exposed face leaks heat unless slab edge insulation covers it.",
    commonMistakes: [
      "Letting gravel slide into the trench and narrow the base.",
      "Counting the sloping inner face as bearing width.",
    ].join("\n"),
    inspectionPoints: [
      "The trench has its full bottom width just before the pour.",
      "The form top is at least 150 mm (6 in) above the future ground level.",
    ].join("\n"),
  },
}

export const slabOnGradeText: ItemText = {
  synonyms: [
    "concrete slab",
    "concrete floor",
    "ground slab",
    "ground-bearing slab",
    "floor slab",
    "pad",
    "raft",
  ],
  prerequisiteReasons: [
    "Thin concrete cracks unless it is evenly supported.",
    "The sheet that blocks ground moisture cannot be added under hardened concrete.",
    "Its rim needs a deeper foundation to carry the walls.",
  ],
  card: {
    whatItIs:
      "A slab on grade is a concrete floor that rests directly on prepared ground. It is usually 100 mm (4 in) thick, with wire mesh or bars to hold cracks tight.",
    purpose:
      "It forms the ground floor without joists, girders or a crawlspace. Furniture and people load the soil straight through it.",
    whereUsed:
      "It suits flat, well-drained lots and gives an entry with few steps. It is made thicker under any interior wall that carries load.",
    inputs:
      "Draw it to fill the footprint and choose its thickness. The code asks for at least 89 mm (3½ in) of concrete with a strength of 17 MPa (2,500 psi).",
    installation:
      "Place the concrete, strike it off level, and trowel it only after the surface water has gone. Saw crack-control joints 2.4 to 3.7 m (8 to 12 ft) apart within a day, and keep the surface damp for a week.",
    dependencies:
      "Gravel, vapour retarder and the perimeter foundation are all ready before the truck is ordered. Sill plates and walls then stand directly on the concrete.",
    connectedSystems:
      "Drains are locked in beneath it, so moving a toilet later means breaking the floor. With no crawlspace, ducts usually run overhead.",
    commonMistakes: [
      "Leaving the mesh lying on the bottom, where it does nothing.",
      "Letting the surface dry quickly in sun or wind, which crazes and weakens it.",
    ].join("\n"),
    inspectionPoints: [
      "Steel is supported between the middle and the upper third of the depth.",
      "Pipes are wrapped or sleeved where they rise through the concrete.",
    ].join("\n"),
  },
}
