import type { ItemText } from "../types"

export const foundationDrainText: ItemText = {
  synonyms: [
    "french drain",
    "footing drain",
    "drain tile",
    "weeping tile",
    "land drain",
    "perforated pipe",
    "subsoil drain",
  ],
  prerequisiteReasons: ["It is laid along the base of the wall that it keeps dry."],
  card: {
    whatItIs:
      "This is a perforated pipe, usually 4 in size, laid in washed gravel around the foundation. Filter fabric keeps fine soil from clogging it.",
    purpose:
      "It collects groundwater before it can build up against the wall. That keeps the crawlspace dry and the soil under the footings firm.",
    whereUsed:
      "It circles the outside of the footings, at or below the level of the floor it protects. It matters most in clay and on the uphill side of a house.",
    inputs:
      "Draw it around the outside of the foundation. A real layout also needs an outlet to lower ground, a storm drain or a sump pump.",
    installation:
      "Set the pipe with its holes down on at least 50 mm (2 in) of gravel. Cover it with 150 mm (6 in) more, then fold the fabric over the top.",
    dependencies:
      "The wall forms are stripped and any dampproofing is applied first. The drain has to be complete before backfill buries it.",
    connectedSystems:
      "It handles water in the soil, while gutters and grading handle water on the surface. It never empties into the sanitary sewer.",
    commonMistakes: [
      "Piping downspouts into it, which delivers roof water straight to the footing.",
      "Leaving out the fabric, so the gravel fills with silt.",
    ].join("\n"),
    inspectionPoints: [
      "The pipe is level or falling toward its outlet, with no crushed lengths.",
      "The outlet is open and screened against animals.",
    ].join("\n"),
  },
}

export const finalGradingText: ItemText = {
  synonyms: [
    "finish grading",
    "finish grade",
    "landscaping",
    "topsoil",
    "swale",
    "yard drainage",
    "lawn",
    "garden",
  ],
  prerequisiteReasons: [
    "The gap around the foundation must be filled before the surface can be shaped.",
  ],
  card: {
    whatItIs:
      "Final grading is the last shaping of the yard, finished with topsoil and seed or sod. It includes swales, which are shallow grassy channels.",
    purpose:
      "It makes rain run away from the house on every side. Poor surface drainage is a leading cause of wet crawlspaces.",
    whereUsed:
      "It covers all the ground disturbed during the build. The strip nearest the foundation matters most.",
    inputs:
      "Draw the area of yard around the house. The ground should fall at least 150 mm (6 in) in the first 3 m (10 ft), which is a 5% slope.",
    installation:
      "Shape the subsoil to the right falls, then spread 100 to 150 mm (4 to 6 in) of topsoil. Where a lot line is too close for the full slope, cut a swale to lead water around the house.",
    dependencies:
      "It follows the compacted backfill and waits until heavy deliveries have ended. The driveway and the final inspection come after it.",
    connectedSystems:
      "Downspouts discharge onto this slope. Wood siding and sheathing must stay at least 150 mm (6 in) above the finished soil.",
    commonMistakes: [
      "Heaping soil or mulch over the crawlspace vents.",
      "Edging a flower bed so that it dams water against the wall.",
    ].join("\n"),
    inspectionPoints: [
      "A level shows fall away from all four walls.",
      "No puddles remain near the house a day after rain.",
      "Bare soil is seeded or covered before the silt fence comes out.",
    ].join("\n"),
  },
}

export const drivewayText: ItemText = {
  synonyms: [
    "drive",
    "parking",
    "paving",
    "pavement",
    "apron",
    "hardstanding",
    "flatwork",
    "curb cut",
  ],
  prerequisiteReasons: ["The paving has to match the finished levels and slopes of the yard."],
  card: {
    whatItIs:
      "A driveway is the paved strip that takes cars from the street onto the lot. A typical one is 100 mm (4 in) of concrete on a compacted gravel base.",
    purpose:
      "It spreads wheel loads so that the ground does not rut. It also gives a clean, firm route to the house in any weather.",
    whereUsed:
      "It runs from a lowered curb to a garage or parking space. The part in the public right of way, called the apron, follows the town's own standard.",
    inputs:
      "Draw a rectangle from the street toward the house and set the paving's thickness. One car needs about 3 by 6 m (10 by 20 ft). Go from 100 mm (4 in) up to 150 mm (6 in) thick where trucks will use it.",
    installation:
      "Slope the surface at least 2% away from the house and give it a broom finish for grip. Cut joints a quarter of the slab deep about every 3 m (10 ft), so that shrinkage cracks follow them.",
    dependencies:
      "Paving waits for final grading and for every trench below it to be compacted. Cars stay off new concrete for about seven days.",
    connectedSystems:
      "The parking spot decides where the EV charger should hang. Rain from the paving adds to what the yard's swales must carry.",
    commonMistakes: [
      "Pouring over a loosely filled utility trench that later sinks.",
      "Using concrete without entrained air, the tiny bubbles that resist frost damage, in a cold climate.",
    ].join("\n"),
    inspectionPoints: [
      "Forms show the full thickness over a firm base.",
      "A flexible joint separates the paving from the foundation.",
    ].join("\n"),
  },
}
