import type { ItemText } from "../types"

export const siltFenceText: ItemText = {
  synonyms: [
    "erosion control",
    "sediment barrier",
    "filter fence",
    "geotextile",
    "stormwater",
    "runoff",
    "SWPPP",
  ],
  prerequisiteReasons: ["Its trench and stakes go deep enough to hit a shallow cable."],
  card: {
    whatItIs:
      "A silt fence is a low strip of woven fabric on stakes, with its bottom edge buried. It stands about 600 mm (24 in) high and comes out at the end of the job.",
    purpose:
      "It ponds muddy runoff long enough for the soil to settle. That keeps sediment out of streets, storm drains and streams.",
    whereUsed:
      "It runs along the downhill edge of bare ground and around soil piles. It suits shallow sheets of water and washes out if set across a ditch.",
    inputs:
      "Draw its line along the low side of the lot. Allow about 30 m (100 ft) of fence for each 1,000 m² (¼ acre) that drains toward it.",
    installation:
      "Bury the fabric in a trench 150 mm (6 in) deep and pack the soil back. Drive stakes on the downhill side about 1.8 m (6 ft) apart, and turn both ends uphill.",
    dependencies:
      "The fence goes in after the utilities are marked and before any ground is stripped. It stays until grass or paving holds the soil.",
    connectedSystems:
      "It catches what washes off the rough grading and the excavation spoil. A crushed-stone site entrance does the matching job for mud on truck tires.",
    commonMistakes: [
      "Leaving the fabric loose on the surface, so water runs underneath.",
      "Running the fence down the slope instead of across it.",
    ].join("\n"),
    inspectionPoints: [
      "The fabric has no tears or undercut spots after a storm.",
      "Sediment is dug out before it reaches one third of the fence height.",
    ].join("\n"),
  },
}

export const roughGradingText: ItemText = {
  synonyms: [
    "site clearing",
    "grubbing",
    "topsoil strip",
    "cut and fill",
    "earthmoving",
    "levelling",
    "leveling",
    "bulldozer",
    "building pad",
  ],
  prerequisiteReasons: [
    "Bare soil washes off the lot in the first rain unless something catches it.",
  ],
  card: {
    whatItIs:
      "Clearing removes trees, stumps and topsoil from the work area. Rough grading then cuts high ground and fills low ground to near the planned levels.",
    purpose:
      "Roots and topsoil rot and compress, so they cannot stay under a house. The shaped ground gives machines a firm pad that sheds rain during the build.",
    whereUsed:
      "It covers the footprint, the driveway and a working strip about 3 m (10 ft) wide around the house. Ground under trees that will be kept is fenced off and left alone.",
    inputs:
      "Draw an area larger than the house so that machines can get around it. A real grading plan adds the existing and proposed height of each corner.",
    installation:
      "Strip the top 150 to 300 mm (6 to 12 in) of dark soil and pile it for later. Spread any fill in layers about 200 mm (8 in) thick, and roll each one before adding the next.",
    dependencies:
      "Sediment control has to be working before the first blade cuts. Stakeout and the sewer and water trenches follow on the shaped ground.",
    connectedSystems:
      "The pad height sets the floor height, and so decides whether drains can fall to the street sewer. The saved topsoil comes back during final grading.",
    commonMistakes: [
      "Burying stumps or branches in the fill.",
      "Setting the pad so low that the yard drains toward it.",
    ].join("\n"),
    inspectionPoints: [
      "No organic soil remains on the building pad.",
      "Fill that will carry load has a compaction test report.",
      "Runoff is not redirected onto a neighbour's land.",
    ].join("\n"),
  },
}

export const foundationExcavationText: ItemText = {
  synonyms: [
    "dig",
    "digging",
    "excavate",
    "excavator",
    "bulk excavation",
    "groundworks",
    "crawlspace hole",
    "subgrade",
  ],
  prerequisiteReasons: [
    "The operator needs the strings to know where to dig and how deep.",
    "The soil layers decide how far down firm ground lies.",
  ],
  card: {
    whatItIs:
      "This is the broad, shallow dig that makes room for the crawlspace or slab. Its flat bottom is called the subgrade.",
    purpose:
      "It removes weak surface soil and exposes firm natural ground. It also leaves room to build forms and to work on the outside of the foundation.",
    whereUsed:
      "It covers the whole footprint plus about 600 to 900 mm (2 to 3 ft) all round. A crawlspace must end up with 450 mm (18 in) clear under untreated joists and 300 mm (12 in) under untreated girders.",
    inputs:
      "Draw it over the footprint with a working margin on each side. The soil to move is length times width times depth, and it swells by about a quarter once loosened.",
    installation:
      "The operator digs down in passes while a helper checks the depth with a laser. Spoil is piled at least 600 mm (2 ft) back from the edge so that its weight cannot collapse the side.",
    dependencies:
      "The stakeout gives the outline and the test pit gives the depth. Footing trenches, pad footings and the slab base all start from the finished bottom.",
    connectedSystems:
      "The perimeter drain and the utility entries use the working space around the walls. Backfill closes that space when they are done.",
    commonMistakes: [
      "Digging too deep and throwing loose soil back in to fix it.",
      "Letting rain stand in the hole and soften the bottom.",
    ].join("\n"),
    inspectionPoints: [
      "The exposed ground matches the test pit log.",
      "The bottom is at the planned level, with no soft or frozen patches.",
      "The sides are sloped or supported against collapse.",
    ].join("\n"),
  },
}

export const footingTrenchText: ItemText = {
  synonyms: [
    "foundation trench",
    "footer trench",
    "frost depth",
    "frost line",
    "trenching",
    "ditch",
  ],
  prerequisiteReasons: ["It is cut down from the bottom of the main dig."],
  card: {
    whatItIs:
      "A footing trench is a narrow, flat-bottomed cut that follows a foundation line. In firm soil its sides can serve as the form for the concrete.",
    purpose:
      "It takes the footing down to undisturbed soil below the reach of frost. Wet soil swells as it freezes and can lift a shallow foundation.",
    whereUsed:
      "One runs under every exterior wall and any interior foundation wall. On a slope it goes down in level steps.",
    inputs:
      "Draw it along the wall lines, at least as wide as the footing. Its bottom lies at least 300 mm (12 in) below undisturbed ground, and frost pushes that to 760 mm (30 in) in Baltimore and 1,070 mm (42 in) in Chicago.",
    installation:
      "Dig with a smooth-edged bucket so that the bottom is not torn up. Square the corners with a shovel and lift out all loose crumbs.",
    dependencies:
      "The main excavation is finished first, and the strings go back up to guide the bucket. The strip footing or thickened slab edge should be poured before rain can soften the trench.",
    connectedSystems:
      "Water and sewer pipes that cross the trench get sleeves before the pour. The perimeter drain later lies along its outer side.",
    commonMistakes: [
      "Measuring frost depth from a temporary soil pile instead of finished grade.",
      "Leaving a rounded bottom, which makes the footing thin at its edges.",
    ].join("\n"),
    inspectionPoints: [
      "Depth meets the local frost requirement along the whole run.",
      "A steel probe finds firm soil, with no mud, roots or ice.",
    ].join("\n"),
  },
}

export const backfillText: ItemText = {
  synonyms: [
    "back fill",
    "fill dirt",
    "compaction",
    "tamping",
    "lifts",
    "plate compactor",
    "granular fill",
  ],
  prerequisiteReasons: ["The soil needs finished concrete to be packed against."],
  card: {
    whatItIs:
      "Backfill is soil put back into the gap around a finished foundation. It is placed in thin layers called lifts, and each lift is compacted.",
    purpose:
      "It restores the ground level and gives the footing its cover against frost. Loose fill would sink into a moat that holds rain against the house.",
    whereUsed:
      "It goes around the outside of foundation walls or slab edges. It needs the most care where steps, paving or equipment will sit on top.",
    inputs:
      "Draw its line around the outside of the foundation. Free-draining sand or gravel is the best choice, because wet clay pushes much harder on a wall.",
    installation:
      "Place lifts of 150 to 200 mm (6 to 8 in) and compact them with a hand-guided plate or rammer. A wall that holds back 1.2 m (4 ft) or more is braced, or tied to the floor, before filling.",
    dependencies:
      "The concrete needs time to gain strength, commonly at least seven days. Drains, dampproofing and buried insulation are inspected before they disappear.",
    connectedSystems:
      "The fill covers the perimeter drain and the pipes entering the house. Final grading and the heat pump's pad both rely on it not settling.",
    commonMistakes: [
      "Driving heavy machines beside a new wall and cracking it.",
      "Filling with frozen lumps, boulders or scrap wood that feeds termites.",
    ].join("\n"),
    inspectionPoints: [
      "The wall is still straight and uncracked after filling.",
      "The fill is clean and firm underfoot at every lift.",
    ].join("\n"),
  },
}
