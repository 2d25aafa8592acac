import type { ItemText } from "../types"

export const lotBoundaryText: ItemText = {
  synonyms: [
    "property line",
    "plot",
    "parcel",
    "land",
    "setback",
    "easement",
    "site plan",
    "boundary survey",
  ],
  prerequisiteReasons: [],
  card: {
    whatItIs:
      "The lot boundary is the legal edge of the property, fixed by a surveyor's corner pins. Setbacks are strips just inside that edge where the house may not stand.",
    purpose:
      "It shows how much of the land you may build on. The gaps it leaves between neighbours let in daylight and slow the spread of fire from house to house.",
    whereUsed:
      "It is the first thing drawn on the site plan that goes in with a permit application. Suburban zoning often asks for about 7.6 m (25 ft) at the front and 1.5 to 3 m (5 to 10 ft) at each side.",
    inputs:
      "Draw a rectangle that holds the whole house with a yard on every side. On a real job the deed gives the lot's size and the zoning office gives the setbacks.",
    installation:
      "A licensed surveyor finds or replaces the iron pin at each corner and flags it with a stake. Setbacks are then measured at right angles to the lines between the pins.",
    dependencies:
      "Nothing is built before the boundary is known. Utility marking, clearing and the position of the house are all measured from it.",
    connectedSystems:
      "Water, sewer and power cross the boundary from the street, sometimes in an easement, a strip that others have the right to use. Without sprinklers, a wall closer than 1.5 m (5 ft) to the line must be fire rated.",
    commonMistakes: [
      "Taking an old fence or the curb for the property line.",
      "Forgetting that eaves, porches and outdoor equipment have setback limits too.",
      "Building over a utility easement.",
    ].join("\n"),
    inspectionPoints: [
      "Every corner pin is exposed and flagged.",
      "Measured setbacks match the approved site plan.",
    ].join("\n"),
  },
}

export const utilityLocateText: ItemText = {
  synonyms: [
    "811",
    "call before you dig",
    "dig safe",
    "utility marking",
    "underground services",
    "mark out",
    "locate ticket",
  ],
  prerequisiteReasons: ["The locator has to know which piece of land to search."],
  card: {
    whatItIs:
      "These are paint marks and small flags that trace pipes and cables already in the ground. Red means electric, yellow gas, orange communications, blue drinking water and green sewer.",
    purpose:
      "They keep a digging bucket away from lines that nobody can see. One strike can electrocute a worker, release gas or cut off a whole street.",
    whereUsed:
      "Marks cover every part of the lot that will be dug, drilled or staked. Most lines turn up along the street edge and in easements.",
    inputs:
      "Draw the area that you plan to disturb, including the routes out to the street. On site you outline the same area in white paint for the locator.",
    installation:
      "Call 811 and wait the two or three working days that your state requires. Dig by hand within 450 to 600 mm (18 to 24 in) either side of a marked line, because the marks are only approximate.",
    dependencies:
      "The request describes the work by its address and lot lines. Even the test pit and the silt fence trench wait until every utility has answered.",
    connectedSystems:
      "The blue and green marks show where the new water service and sewer lateral can meet the public mains. Private lines, such as a cable to an old shed, need a private locator.",
    commonMistakes: [
      "Assuming that a flag tells you how deep the line is.",
      "Digging after the ticket has expired or rain has washed the paint away.",
    ].join("\n"),
    inspectionPoints: [
      "The locate ticket is current and kept on site.",
      "Each utility has either marked its lines or reported the area clear.",
    ].join("\n"),
  },
}

export const soilTestPitText: ItemText = {
  synonyms: [
    "trial pit",
    "trial hole",
    "geotechnical",
    "soil report",
    "boring",
    "bearing capacity",
    "ground investigation",
  ],
  prerequisiteReasons: ["Even a small hole can cut a buried cable or gas line."],
  card: {
    whatItIs:
      "A test pit is a hole dug to look at the soil layers below the future house. It usually goes 1.8 to 3 m (6 to 10 ft) down, well past the level of the footings.",
    purpose:
      "It tells the designer how much pressure the ground can safely carry. The code presumes 72 kPa (1,500 psf) for clay or silt, 96 kPa (2,000 psf) for sand and 144 kPa (3,000 psf) for gravel.",
    whereUsed:
      "Pits are dug close to the house corners but clear of the footing lines. Sloping, wet or previously filled lots need more of them.",
    inputs:
      "Tap a spot just outside the footprint. What a real pit reveals goes into the allowable soil pressure on each footing's card.",
    installation:
      "A backhoe digs in stages while a soils specialist logs each layer and any water that seeps in. Samples are taken from the bucket, and the hole is refilled the same day.",
    dependencies:
      "Buried utilities are marked before the backhoe arrives. The findings decide how deep to excavate and how wide to make the footings.",
    connectedSystems:
      "High groundwater in the pit calls for a perimeter drain. Peat, loose fill or swelling clay calls for a foundation designed by an engineer.",
    commonMistakes: [
      "Judging the ground from the topsoil alone.",
      "Digging where a footing will sit, which leaves a soft spot under it.",
      "Climbing into a deep pit whose sides are not supported.",
    ].join("\n"),
    inspectionPoints: [
      "The log records soil type, layer depths and water level.",
      "The bearing value on the drawings is no higher than the logged soil allows.",
    ].join("\n"),
  },
}

export const buildingStakeoutText: ItemText = {
  synonyms: [
    "setting out",
    "layout",
    "staking",
    "string line",
    "profile boards",
    "batterboards",
    "building corners",
  ],
  prerequisiteReasons: [
    "Stakes set before the ground is cleared and shaped would be bulldozed away.",
  ],
  card: {
    whatItIs:
      "Stakeout transfers the house outline from the drawing to the ground. Batter boards are level boards on stakes that hold strings crossing exactly over each corner.",
    purpose:
      "Digging destroys the corner stakes, but the boards stand clear and survive. The crew can restring them at any time to find the wall lines and a reference height.",
    whereUsed:
      "A pair of boards stands at every corner of the house. They sit 1.2 to 3 m (4 to 10 ft) back from the dig, out of the excavator's way.",
    inputs:
      "Draw the rectangle on the outline of the house. For a house 10 by 12 m (32.8 by 39.4 ft), each diagonal should measure 15.62 m (51.25 ft).",
    installation:
      "Set all the boards to one height with a laser level and pull the strings tight. Square the first corner with a triangle whose sides are 3, 4 and 5 units long, then adjust until the diagonals are equal.",
    dependencies:
      "The building pad is cleared and graded first so that the stakes stay put. The excavator then digs to the lines painted below the strings.",
    connectedSystems:
      "Footing forms, foundation walls and pipe sleeves all take their position from these strings. An error here shows up again in the floor, the walls and the roof.",
    commonMistakes: [
      "Checking the side lengths but not the diagonals.",
      "Mixing up the strings for the wall face and the footing edge.",
    ].join("\n"),
    inspectionPoints: [
      "The two diagonals agree within about 6 mm (¼ in).",
      "Each staked corner lies inside the setbacks.",
      "The board height is tied to the survey benchmark.",
    ].join("\n"),
  },
}
