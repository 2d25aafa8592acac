import type { ItemText } from "../types"

export const stripFootingText: ItemText = {
  synonyms: [
    "footer",
    "continuous footing",
    "wall footing",
    "spread footing",
    "strip foundation",
    "concrete",
    "rebar",
  ],
  prerequisiteReasons: ["Its concrete must be poured on firm soil below the frost line."],
  card: {
    whatItIs:
      "A strip footing is a continuous band of concrete under a wall, wider than the wall itself. It commonly holds two lengthwise #4 steel bars, each 13 mm (½ in) thick.",
    purpose:
      "It spreads the wall's load over enough soil to stop the house sinking. Doubling its width halves the pressure on the ground.",
    whereUsed:
      "It runs under every foundation wall. The code minimum is 305 mm (12 in) wide and 150 mm (6 in) thick, and more storeys or weaker soil need more width.",
    inputs:
      "The wall load, which includes the footing's own weight, and the allowable soil pressure are given, and you choose the width. Load divided by width must not exceed the allowable pressure. For example, 30 kN/m (2,056 lb/ft) on 75 kPa (1,566 psf) soil needs 0.40 m (15.7 in).",
    installation:
      "Support the bars on chairs so that 75 mm (3 in) of concrete lies between steel and soil. Pour to a level line, leaving upright bars sticking out to tie in the wall.",
    dependencies:
      "The trench is cleaned and inspected just before the pour. Wall forms can usually be set on the footing a day or two later.",
    connectedSystems:
      "Roof, wall and floor loads all reach it through the foundation wall. Pipes may pass it in sleeves, but ducts must go another way.",
    commonMistakes: [
      "Widening it without thickening it, so that it sticks out past the wall by more than its thickness.",
      "Stopping the bars at a corner instead of bending and lapping them around it.",
    ].join("\n"),
    inspectionPoints: [
      "Width and thickness match the plan along the whole run.",
      "Bars are tied in place and held clear of the soil.",
      "The forms leave at least 50 mm (2 in) of footing on each side of the wall.",
    ].join("\n"),
  },
}

export const padFootingText: ItemText = {
  synonyms: [
    "pier footing",
    "column footing",
    "isolated footing",
    "spot footing",
    "pad foundation",
    "post base",
    "footer",
  ],
  prerequisiteReasons: ["It has to sit on the firm soil that the dig exposes."],
  card: {
    whatItIs:
      "A pad footing is a square block of concrete under a single post. A grid of steel bars near its bottom keeps it from cracking as the soil pushes up.",
    purpose:
      "It turns one concentrated load into a gentle pressure on the ground. Without it a loaded post would punch into the soil like a stake.",
    whereUsed:
      "Pads sit in a row under each girder line, often 1.8 to 2.4 m (6 to 8 ft) apart. A small one is about 600 mm (24 in) square and 300 mm (12 in) thick.",
    inputs:
      "The post load and allowable soil pressure are given, and you choose the length of the side. Pressure is the load divided by the side squared. A load of 27 kN (6,070 lb) on a 0.60 m (23.6 in) square gives 75 kPa (1,566 psf).",
    installation:
      "Dig a flat-bottomed hole centred under the girder string and set the bar grid 75 mm (3 in) above the soil. Pour it level and position the post anchor before the concrete stiffens.",
    dependencies:
      "The excavation must reach undisturbed ground at each pad. Pads are normally poured from the same truck as the strip footings.",
    connectedSystems:
      "Each pad carries a post, which carries a girder and the floor halfway to the next supports. Buried drains must keep clear so that their trenches do not undermine it.",
    commonMistakes: [
      "Setting the pad off centre, so that the post tips it.",
      "Reusing a one-storey pad size under a post that carries three floors.",
    ].join("\n"),
    inspectionPoints: [
      "Pad centres line up with the girder and the planned post spacing.",
      "The bar grid runs both ways in a hole of the full size.",
    ].join("\n"),
  },
}

export const foundationWallText: ItemText = {
  synonyms: [
    "stem wall",
    "stemwall",
    "crawlspace wall",
    "concrete wall",
    "basement wall",
    "block wall",
    "CMU",
    "frost wall",
  ],
  prerequisiteReasons: ["A narrow, heavy wall would sink without a wider base under it."],
  card: {
    whatItIs:
      "A foundation wall, or stem wall, is the short concrete wall between the footing and the wood frame. It is typically 200 mm (8 in) thick, with steel bars running both along and up it.",
    purpose:
      "It carries the house down to the footing and holds back the soil outside. It also lifts the wood away from damp ground and termites.",
    whereUsed:
      "It encloses the crawlspace or the fill below a raised slab. Its top stands at least 150 mm (6 in) above finished grade.",
    inputs:
      "Draw it along the centre of the strip footing. Real thickness and reinforcement depend on the wall's height and on how much higher the soil is on one side.",
    installation:
      "Tie the bars to those rising from the footing, then set and brace the forms. Box out vents, beam pockets and pipe sleeves, and vibrate the concrete as it goes in.",
    dependencies:
      "The strip footing must be hard enough to carry the forms. Anchor bolts are set during the pour, and the sill plate and backfill follow after curing.",
    connectedSystems:
      "Water and sewer pipes cross it in oversized sleeves so that settling cannot crush them. A duct is too large for that and has to stay on one side.",
    commonMistakes: [
      "Adding water to make the mix flow, which weakens the concrete.",
      "Forgetting a sleeve and later drilling through the reinforcement.",
    ].join("\n"),
    inspectionPoints: [
      "Bar size and spacing match the drawings before the forms are closed.",
      "The top is level within about 6 mm (¼ in).",
      "The stripped faces show no stony voids or exposed steel.",
    ].join("\n"),
  },
}

export const anchorBoltText: ItemText = {
  synonyms: [
    "J-bolt",
    "L-bolt",
    "foundation bolt",
    "sill bolt",
    "holding down bolt",
    "sill anchor",
    "anchorage",
  ],
  prerequisiteReasons: ["Each bolt gets its grip from the concrete cast around it."],
  card: {
    whatItIs:
      "Anchor bolts are hooked steel rods cast into the foundation with their threaded ends up. They are at least 13 mm (½ in) in diameter.",
    purpose:
      "They clamp the wood frame to the concrete. Without them, wind or an earthquake could slide the house off its foundation.",
    whereUsed:
      "They line the top of the foundation under every exterior wall. Interior walls that brace the house are bolted down as well.",
    inputs:
      "Draw the row along the foundation wall or slab edge and set the bolt spacing. Bolts may be at most 1.83 m (6 ft) apart, and closer where wind or earthquake loads are high.",
    installation:
      "Embed each bolt at least 180 mm (7 in), within the middle third of the sill's width. Give every piece of sill at least two, with one no more than 300 mm (12 in) from each end.",
    dependencies:
      "They are positioned while the wall or slab is being poured. The nuts go on once the concrete has hardened and the sill is down.",
    connectedSystems:
      "They are the last link in a chain that starts at the hurricane ties and runs down the wall sheathing. Treated sills corrode bare steel, so galvanized bolts and washers are good practice.",
    commonMistakes: [
      "Placing a bolt in a doorway or right under a joist.",
      "Sinking it so deep that the nut cannot get a full grip.",
    ].join("\n"),
    inspectionPoints: [
      "Every bolt has a washer and a tight nut.",
      "There is a bolt on both sides of each joint in the sill.",
    ].join("\n"),
  },
}
