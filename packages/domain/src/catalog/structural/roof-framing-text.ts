import type { ItemText } from "../types"

export const roofTrussText: ItemText = {
  synonyms: [
    "trusses",
    "trussed rafter",
    "gable",
    "roof framing",
    "fink truss",
    "gang nail",
    "top chord",
    "bottom chord",
  ],
  prerequisiteReasons: ["Unbraced walls could fold sideways under the roof."],
  card: {
    whatItIs:
      "A roof truss is a factory-made frame of triangles, usually 2×4s joined by toothed steel plates. Its top chords form the roof slope and its bottom chord forms the ceiling.",
    purpose:
      "Its members work mainly by pulling and pushing rather than bending, so light lumber can cross the whole house. The walls inside can then go almost anywhere.",
    whereUsed:
      "Trusses frame most new US house roofs, set 610 mm (24 in) apart. Spans up to about 12 m (40 ft) are routine.",
    inputs:
      "Draw the area that the trusses cover, then set their direction, spacing, and the live and dead loads that they pass to the walls. There is no beam check, because a formula for one solid section does not describe a truss. The maker's engineer designs each one for its span, snow and wind.",
    installation:
      "Lift the trusses upright and brace the first one firmly to the ground or the floor. Tie each new truss to the last with spacers and diagonal braces, since an unbraced row can fall like dominoes.",
    dependencies:
      "The walls must be straight and sheathed before the crane comes. Hurricane ties and roof sheathing follow at once.",
    connectedSystems:
      "Ducts, cables and sprinkler pipes thread between the diagonal webs. The truss designer must be told about solar panels or attic equipment.",
    commonMistakes: [
      "Cutting or drilling any member without an engineer's repair drawing.",
      "Nailing the bottom chord tight to partitions, which cracks ceilings as the truss moves with the seasons.",
    ].join("\n"),
    inspectionPoints: [
      "The truss drawings are on site and the permanent bracing matches them.",
      "No plates are loose and no members were broken in delivery.",
    ].join("\n"),
  },
}

export const ceilingJoistText: ItemText = {
  synonyms: [
    "rafter tie",
    "attic joist",
    "ceiling framing",
    "tie beam",
    "loft joist",
    "ceiling tie",
  ],
  prerequisiteReasons: ["The walls must be braced plumb before their tops are tied together."],
  card: {
    whatItIs:
      "Ceiling joists are horizontal boards that cross the top storey from wall to wall. In a rafter roof they form the bottom of the triangle.",
    purpose:
      "They stop the rafters from pushing the walls outward. They also carry the ceiling board and the attic insulation.",
    whereUsed:
      "They are used under site-built rafters, running in the same direction. A trussed roof does not need them, because each truss has its own bottom chord.",
    inputs:
      "Draw the ceiling area and choose the direction, spacing and section for the attic's live and dead loads. Live load is 0.48 kPa (10 psf) with no storage and 0.96 kPa (20 psf) with light storage. The check limits sag to span ÷ 360, which is stricter than the span ÷ 240 that codes allow for a gypsum ceiling.",
    installation:
      "Nail each joist to the wall plate and to the side of its rafter. Where two meet over a bearing wall, lap and nail them so that the pull carries right across the house.",
    dependencies:
      "They go on once the walls are sheathed and straight. The crew then works from them to raise the rafters.",
    connectedSystems:
      "Light boxes and bath fans hang between them. The attic hatch needs a framed opening of at least 560 by 760 mm (22 by 30 in).",
    commonMistakes: [
      "Removing them for a vaulted ceiling without adding a ridge beam.",
      "Treating them as floor joists for an attic room.",
    ].join("\n"),
    inspectionPoints: [
      "Each joist-to-rafter joint has the number of nails in the code table.",
      "The tie is unbroken from one eave to the other.",
    ].join("\n"),
  },
}

export const rafterText: ItemText = {
  synonyms: [
    "rafters",
    "ridge",
    "ridge board",
    "cut roof",
    "stick-framed roof",
    "birdsmouth",
    "roof pitch",
    "collar tie",
  ],
  prerequisiteReasons: ["Without a tie across their feet, rafters push the walls apart."],
  card: {
    whatItIs:
      "Rafters are sloping boards cut on site that run from the walls up to the peak. Opposite pairs meet at a ridge board, which lines them up but does not hold them up.",
    purpose:
      "They carry roofing, snow and wind loads down to the exterior walls. Having no webs, they leave the attic open.",
    whereUsed:
      "They suit complicated roofs, additions and sites that a truss truck cannot reach. A roof flatter than 3:12, meaning 3 units of rise in 12 of run, needs a structural ridge beam.",
    inputs:
      "Draw the roof area and pick the direction, spacing and section for its dead load and its live load, such as snow. The span is measured level from wall to ridge, not along the slope. Sag is checked at span ÷ 360, although codes allow span ÷ 180 for steeper rafters with no ceiling attached.",
    installation:
      "Cut one pattern rafter with a birdsmouth, the notch that sits on the wall, and test it before copying. Give the seat at least 38 mm (1½ in) of bearing and raise the rafters in opposing pairs.",
    dependencies:
      "Ceiling joists are fixed first to hold the walls together. Collar ties in the upper third, at most 1.2 m (4 ft) apart, then keep wind from opening the ridge.",
    connectedSystems:
      "Roof sheathing is nailed to their top edges and solar mounts are screwed into them. Attic air rises from the soffit vents through the spaces between them.",
    commonMistakes: [
      "Cutting the birdsmouth deeper than a quarter of the rafter.",
      "Expecting high collar ties to stop the walls from spreading.",
    ].join("\n"),
    inspectionPoints: [
      "The ridge board is at least as deep as the cut ends against it.",
      "Top cuts and seat cuts bear tightly with no splits.",
    ].join("\n"),
  },
}

export const hurricaneTieText: ItemText = {
  synonyms: [
    "hurricane clip",
    "hurricane strap",
    "truss clip",
    "uplift connector",
    "tie-down",
    "seismic tie",
    "H2.5",
  ],
  prerequisiteReasons: ["Each tie is nailed to a roof member to hold it down."],
  card: {
    whatItIs:
      "A hurricane tie is a small galvanized steel connector that joins a truss or rafter to the wall. A common one resists about 2.2 kN (500 lb) of uplift.",
    purpose:
      "Wind flowing over a roof sucks it upward. A tie loads its nails sideways, where they are far stronger than slanted nails being pulled out.",
    whereUsed:
      "One goes at each point where a truss or rafter crosses an exterior wall. They are essential on windy coasts and cheap protection everywhere else.",
    inputs:
      "Draw the row along each wall that the roof bears on, with the same spacing as the trusses or rafters. The real connector is chosen to exceed the uplift force printed on the truss drawing.",
    installation:
      "Fill every required hole with the specified connector nail, often 38 mm (1½ in) long. Where possible, put the ties on the same face of the wall as the sheathing so that the top plate does not roll.",
    dependencies:
      "The trusses or rafters have to be in their final positions. Fit the ties before soffits and ceilings block the hammer.",
    connectedSystems:
      "Ties pass uplift into the wall, where the sheathing carries it down to the anchor bolts. They share the tight space at the eave with insulation baffles.",
    commonMistakes: [
      "Substituting roofing nails or drywall screws.",
      "Bending a tie back and forth to fit, which cracks the steel.",
    ].join("\n"),
    inspectionPoints: [
      "No truss or rafter has been skipped at either end.",
      "The model number stamped on the tie matches the plan.",
    ].join("\n"),
  },
}

export const roofSheathingText: ItemText = {
  synonyms: [
    "roof deck",
    "roof decking",
    "roof boards",
    "sarking board",
    "OSB",
    "plywood",
    "H-clips",
  ],
  prerequisiteReasons: ["The panels span from one roof member to the next."],
  card: {
    whatItIs:
      "Roof sheathing is the deck of wood panels fixed over the trusses or rafters. It is typically 11 to 16 mm (7/16 to ⅝ in) thick.",
    purpose:
      "It carries snow and workers between the framing members and holds the roofing nails. It also locks the separate members into one rigid plane.",
    whereUsed:
      "It covers every roof slope out to the edge of the overhangs. Wind suction on it is greatest at corners, edges and the ridge.",
    inputs:
      "Draw it over all of the roof framing. A panel stamped 24/16 may span 610 mm (24 in) on a roof.",
    installation:
      "Start at the eave with the long side across the framing, stagger the joints and leave 3 mm (⅛ in) gaps. Fix it with 8d nails, 64 mm (2½ in) long, every 150 mm (6 in), and wear fall protection.",
    dependencies:
      "The roof framing must be spaced and braced before bundles of panels are landed on it. Underlayment should cover the deck before rain swells its edges.",
    connectedSystems:
      "Plumbing vents and exhaust caps pass through holes cut in it. A slot is left along the peak for the ridge vent.",
    commonMistakes: [
      "Stacking all the panels on a few trusses.",
      "Finishing at the ridge with a narrow, unsupported strip.",
    ].join("\n"),
    inspectionPoints: [
      "Nails hit the framing, especially along the gable ends.",
      "Edge clips are fitted between supports where the panel rating needs them.",
    ].join("\n"),
  },
}
