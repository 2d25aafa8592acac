import type { ItemText } from "../types"

export const windowText: ItemText = {
  synonyms: [
    "glazing",
    "glass",
    "double-hung",
    "casement",
    "sash",
    "double glazing",
    "fenestration",
    "sill pan",
  ],
  prerequisiteReasons: [
    "A window frame cannot carry the wall above its opening.",
    "Its flashing has to lap into the wrap to shed water.",
  ],
  card: {
    whatItIs:
      "This is a factory-made frame with sealed double or triple glass, set into a wall opening. Flashing is the waterproof tape and sill pan that join it to the wall.",
    purpose:
      "It brings in daylight, a view and fresh air. The flashing leads any leak back outside before it can rot the framing.",
    whereUsed:
      "Living spaces normally get glass equal to at least 8% of their floor area. Panes beside doors, tubs and stairs often have to be safety glass.",
    inputs:
      "Set the window's width, height and facing on an exterior wall. Real units are also chosen by U-factor, their rate of heat loss, which is at most 1.70 W/m²·K (0.30 in US units) in zones 3 to 8.",
    installation:
      "Flash the sill first, then set the unit level and square on shims. Tape the sides, then the top, and leave the bottom flange unsealed so that water can escape.",
    dependencies:
      "The header and house wrap are in place before the unit is unpacked. Siding and trim are later cut to fit around it.",
    connectedSystems:
      "Even a good window loses heat about six times as fast as the same area of insulated wall. Supply registers are often placed below windows for that reason.",
    commonMistakes: [
      "Tucking the wrap behind the top flange, which funnels water into the wall.",
      "Filling the gap with high-expansion foam that bows the frame.",
    ].join("\n"),
    inspectionPoints: [
      "The energy label matches the approved plans.",
      "The sash opens, closes and locks without rubbing.",
    ].join("\n"),
  },
}

export const exteriorDoorText: ItemText = {
  synonyms: [
    "front door",
    "back door",
    "entry door",
    "entrance",
    "external door",
    "exit",
    "threshold",
    "egress door",
  ],
  prerequisiteReasons: [
    "The load above the doorway has to be carried around it.",
    "The doorway's flashing seals to the wrap to keep rain out.",
  ],
  card: {
    whatItIs:
      "An exterior door is an insulated steel, fibreglass or wood leaf, supplied already hung in its frame. Weatherstripping and a threshold seal its edges.",
    purpose:
      "It lets people in and out while stopping weather and intruders. At least one must be a side-hinged exit that opens from inside without a key.",
    whereUsed:
      "The main door usually faces the street, with another to the yard. Each normally has a landing at least 914 mm (36 in) deep.",
    inputs:
      "Set the door's width and the way it swings. The required exit needs a clear opening 813 mm (32 in) wide and 1,981 mm (78 in) high, which a 914 mm (36 in) leaf provides.",
    installation:
      "Bed the threshold in sealant on a waterproof pan. Plumb the hinge side first, shim behind each hinge and drive long screws through into the studs.",
    dependencies:
      "It goes into a framed, wrapped opening as part of making the house weathertight. Once it locks, wire and equipment can be left safely indoors.",
    connectedSystems:
      "A switched outside light is required beside it. The blower door fan is later fitted in this opening to measure the house's air leakage.",
    commonMistakes: [
      "Setting the threshold so low that the door scrapes the finished floor.",
      "Fixing the lock's strike plate with short screws that reach only the thin frame.",
    ].join("\n"),
    inspectionPoints: [
      "No daylight shows around the closed door.",
      "The deadbolt has a thumb turn on the inside.",
    ].join("\n"),
  },
}

export const interiorDoorText: ItemText = {
  synonyms: [
    "internal door",
    "bedroom door",
    "prehung door",
    "passage door",
    "closet door",
    "jamb",
    "casing",
    "architrave",
  ],
  prerequisiteReasons: ["Its frame and trim are fitted to the finished thickness of the wall."],
  card: {
    whatItIs:
      "An interior door is a hollow or solid leaf, usually 35 mm (1⅜ in) thick. It hangs in a frame called the jamb, edged with trim called casing.",
    purpose:
      "It gives a room privacy and cuts noise. A closed bedroom door also holds back smoke for valuable minutes.",
    whereUsed:
      "Bedrooms, bathrooms and closets have them. They normally swing into the room so that they do not block the hall.",
    inputs:
      "Choose the leaf width and the side that it opens toward. Common leaves are 762 or 813 mm (30 or 32 in) wide, and 914 mm (36 in) suits a wheelchair.",
    installation:
      "Stand the unit in a rough opening 50 mm (2 in) wider than the leaf. Shim until the gap around the leaf is an even 3 mm (⅛ in), then nail through the shims.",
    dependencies:
      "Doors arrive after the gypsum board joints have dried, because damp air swells them. They are hung before the last coat of paint.",
    connectedSystems:
      "The light switch belongs on the latch side. Supply air needs a way out when the door is shut, through a gap below it or a transfer grille.",
    commonMistakes: [
      "Ordering a left-hand door for a right-hand opening.",
      "Letting two doors swing into each other.",
    ].join("\n"),
    inspectionPoints: [
      "The leaf stays where it is left instead of drifting.",
      "The latch catches with a light push.",
    ].join("\n"),
  },
}
