import type { ItemText } from "../types"

export const egressWindowText: ItemText = {
  synonyms: [
    "egress",
    "escape window",
    "bedroom window",
    "rescue opening",
    "fire escape",
    "EERO",
    "window well",
  ],
  prerequisiteReasons: [
    "An opening this large needs a beam to carry the wall above.",
    "The wrap must be on so that the opening can be flashed to it.",
  ],
  card: {
    whatItIs:
      "This is a window that opens wide enough for a person to climb through. It works from inside without keys, tools or special knowledge.",
    purpose:
      "It is a second way out when fire blocks the bedroom door. It is also sized for a firefighter to enter wearing an air tank.",
    whereUsed:
      "Every bedroom needs one unless it has a door to the outside. Basements and lived-in attics need one too.",
    inputs:
      "Set the unit's width, height and facing, remembering that only the part that opens counts. The clear opening must be at least 508 mm (20 in) wide, 610 mm (24 in) high and 0.53 m² (5.7 ft²) in area. At ground level, 0.465 m² (5 ft²) is enough.",
    installation:
      "Frame it so that the bottom of the clear opening is at most 1,118 mm (44 in) above the finished floor. A side-hinged casement gives the most opening for its size, while a slider gives less than half.",
    dependencies:
      "Choose the model before its header is framed, because enlarging the opening later is costly. It is flashed into the house wrap along with the other windows.",
    connectedSystems:
      "The smoke alarm provides the warning that makes it useful. The heat pump, battery and fences must leave a clear path from it to the street.",
    commonMistakes: [
      "Meeting only the minimum width and height, which together give just 0.31 m² (3.33 ft²).",
      "Adding security bars with no quick release.",
    ].join("\n"),
    inspectionPoints: [
      "The opening is measured with the sash fully open in the normal way.",
      "Every room that could be slept in has one.",
    ].join("\n"),
  },
}

export const addressSignText: ItemText = {
  synonyms: [
    "house number",
    "street number",
    "door number",
    "address plaque",
    "premises identification",
    "numerals",
  ],
  prerequisiteReasons: ["The numbers are mounted on the finished cladding."],
  card: {
    whatItIs:
      "Address numbers are the numerals that identify the house from the road. Each is at least 102 mm (4 in) tall, with strokes 13 mm (½ in) wide.",
    purpose:
      "They let an ambulance or fire crew find the right door without slowing to search. They must be figures, not spelled-out words.",
    whereUsed:
      "They go on the wall facing the street, usually by the front door. A house hidden down a long drive needs them on a post at the road as well.",
    inputs:
      "Place them on the street side of the house, facing out. Go up to 150 mm (6 in) or more when the house stands far back.",
    installation:
      "Choose a colour that contrasts strongly with the wall. Level a paper template, drill pilot holes and fix the figures with stainless screws and a dab of sealant.",
    dependencies:
      "The permanent numbers follow the siding and its paint. Until then, a temporary board identifies the site for emergencies.",
    connectedSystems:
      "The entrance light should fall on them at night. They must match the address that the town gave to dispatchers and utilities.",
    commonMistakes: [
      "Choosing brass or script figures that vanish against the wall.",
      "Putting them where a shrub or an open door will hide them.",
    ].join("\n"),
    inspectionPoints: [
      "They can be read from the street in both directions.",
      "The number agrees with the building permit.",
    ].join("\n"),
  },
}
