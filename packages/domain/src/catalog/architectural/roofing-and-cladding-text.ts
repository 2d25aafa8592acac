import type { ItemText } from "../types"

export const roofUnderlaymentText: ItemText = {
  synonyms: [
    "roofing felt",
    "tar paper",
    "underlay",
    "ice and water shield",
    "drip edge",
    "step flashing",
    "dry-in",
    "roof membrane",
  ],
  prerequisiteReasons: ["The sheet needs a solid deck to lie on."],
  card: {
    whatItIs:
      "Underlayment is a water-shedding sheet of felt or synthetic fabric rolled over the roof deck. Flashing is shaped metal that protects edges, valleys and joints with walls.",
    purpose:
      "It keeps the house dry until the shingles are on. Afterward it catches any rain that wind drives beneath them.",
    whereUsed:
      "It covers the entire deck, doubled on slopes from 2:12 up to 4:12. Where ice builds up at eaves, a self-sticking membrane reaches at least 610 mm (24 in) inside the wall line.",
    inputs:
      "Draw it over all the roof sheathing. A 6:12 roof, rising 6 units in 12, has 12% more surface than its plan area, and laps add more.",
    installation:
      "Work up from the eave, lapping each row at least 50 mm (2 in) over the one below. Metal drip edge goes under the sheet at the eaves and over it at the sloping gable edges.",
    dependencies:
      "The deck must be dry, swept and fully nailed. Electrical and heating equipment waits for this layer, which marks the roof as dried in.",
    connectedSystems:
      "Each plumbing vent gets a flashing boot lapped into it. The drip edge guides runoff into the gutters.",
    commonMistakes: [
      "Lapping a lower row over an upper one.",
      "Leaving it in the sun longer than its maker allows.",
    ].join("\n"),
    inspectionPoints: [
      "There are no tears, wrinkles or bare patches.",
      "Valleys are lined and wall junctions have their flashing ready.",
    ].join("\n"),
  },
}

export const asphaltShingleText: ItemText = {
  synonyms: [
    "roofing",
    "shingles",
    "roof covering",
    "composition roof",
    "architectural shingle",
    "three-tab",
    "roof tiles",
  ],
  prerequisiteReasons: ["Shingles only shed water, so they need a second layer beneath them."],
  card: {
    whatItIs:
      "Asphalt shingles are fibreglass mats coated with asphalt and stone granules. Each is about 1 m (39 in) long and overlaps the row below.",
    purpose:
      "They are the roof's wearing surface against rain, sun and hail. The granules shield the asphalt from sunlight, giving a life of roughly 20 to 30 years.",
    whereUsed:
      "They cover most sloped house roofs in the United States. They are not allowed on slopes below 2:12, where water drains too slowly.",
    inputs:
      "Draw the area over the underlayment. Roofers order by the square, which covers 9.3 m² (100 ft²), and add about 10% for cutting.",
    installation:
      "Begin with a starter strip at the eave and offset the joints in each row. Drive four nails per shingle along the marked line, or six in high-wind areas.",
    dependencies:
      "Underlayment and edge metal go down first. Gutters, the ridge vent and solar mounts are fitted to the shingled roof.",
    connectedSystems:
      "They add about 0.12 kPa (2.5 psf) of dead load to the roof framing. Their warranty usually depends on the attic being ventilated.",
    commonMistakes: [
      "Nailing above the line, which misses the shingle underneath.",
      "Setting the nail gun so hard that heads cut through the mat.",
    ].join("\n"),
    inspectionPoints: [
      "Nails reach 19 mm (¾ in) into the deck or right through it.",
      "The adhesive strips have sealed each row to the next.",
    ].join("\n"),
  },
}

export const gutterText: ItemText = {
  synonyms: [
    "eavestrough",
    "guttering",
    "downspout",
    "downpipe",
    "rainwater",
    "leader",
    "splash block",
    "roof drainage",
  ],
  prerequisiteReasons: ["The gutter is positioned to catch water from the finished roof edge."],
  card: {
    whatItIs:
      "A gutter is a trough along the low edge of a roof, commonly 125 mm (5 in) wide and made of aluminum. Downspouts are the pipes that bring its water to the ground.",
    purpose:
      "It stops roof runoff from soaking the walls and the soil beside the foundation. Just 25 mm (1 in) of rain on 100 m² (1,076 ft²) of roof is 2,500 L (660 gal).",
    whereUsed:
      "Gutters hang on the eaves and are not needed on the sloping gable edges. A downspout serves about every 9 to 12 m (30 to 40 ft) of run.",
    inputs:
      "Draw it along each eave. Real sizes come from the roof area drained and the heaviest local rainfall.",
    installation:
      "Slope it about 6 mm in 3 m (¼ in per 10 ft) toward the outlets. Screw hangers into solid wood every 600 mm (24 in), with the gutter's back tucked behind the drip edge.",
    dependencies:
      "It is hung after shingling so that roofers' ladders do not crush it. The fascia board behind it should already be painted or capped.",
    connectedSystems:
      "Downspouts should release water at least 1.5 m (5 ft) from the house, onto ground that falls away. They stay separate from both the perimeter drain and the sanitary sewer.",
    commonMistakes: [
      "Hanging it so high that sliding snow tears it off.",
      "Emptying a downspout across a path, where it freezes.",
    ].join("\n"),
    inspectionPoints: [
      "Water from a hose drains out without ponding.",
      "Corners and end caps do not drip.",
    ].join("\n"),
  },
}

export const lapSidingText: ItemText = {
  synonyms: [
    "cladding",
    "clapboard",
    "weatherboard",
    "fiber cement",
    "fibre cement",
    "vinyl siding",
    "hardie board",
    "facade",
  ],
  prerequisiteReasons: [
    "Some rain always gets behind siding and must meet a waterproof layer.",
    "The boards are cut to fit against the window trim.",
    "The door frame and its flashing must be in before boards can meet them.",
  ],
  card: {
    whatItIs:
      "Lap siding is a cladding of horizontal boards, each overlapping the one below. It is made of fibre cement, wood or vinyl.",
    purpose:
      "It takes the force of rain, sun and knocks so that the layers behind it last. It also gives the house most of its outside appearance.",
    whereUsed:
      "It covers exterior walls from just below the sill up to the roof. It stops at least 150 mm (6 in) above the soil and about 50 mm (2 in) above any roof surface.",
    inputs:
      "Draw it along each outside wall. A common 210 mm (8¼ in) plank shows 178 mm (7 in) once it is lapped.",
    installation:
      "Start from a level line and nail into the studs, staggering the end joints. Upright battens behind the boards leave a gap where water drains and air dries the wall.",
    dependencies:
      "Wrap, windows, doors and any rigid insulation are finished first, since siding hides their laps. Address numbers and outside fittings are mounted last.",
    connectedSystems:
      "The meter, dryer vent and outdoor outlets each need a flashed mounting block. Thick exterior foam calls for longer fasteners to reach the framing.",
    commonMistakes: [
      "Caulking the bottom edges of boards, which traps water.",
      "Nailing vinyl tightly, so that it buckles in the sun.",
    ].join("\n"),
    inspectionPoints: [
      "Rows are level and line up around corners.",
      "Metal flashing sits above each window and door trim.",
    ].join("\n"),
  },
}
