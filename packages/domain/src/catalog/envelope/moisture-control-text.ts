import type { ItemText } from "../types"

export const groundVaporRetarderText: ItemText = {
  synonyms: [
    "vapor barrier",
    "vapour barrier",
    "vapor retarder",
    "poly",
    "visqueen",
    "DPM",
    "damp-proof membrane",
    "ground cover",
    "plastic sheet",
  ],
  prerequisiteReasons: ["The sheet needs a wall to seal to or a prepared base to lie on."],
  card: {
    whatItIs:
      "This is a tough polyethylene sheet spread over the ground beneath the house. It is at least 0.15 mm (6 mil) thick, and 0.25 mm (10 mil) or more is usual under slabs.",
    purpose:
      "Even soil that looks dry gives off water vapour all day. The sheet keeps that moisture out of the joists and flooring.",
    whereUsed:
      "It covers all the bare earth in a crawlspace. In a slab house it lies on the gravel, directly under the concrete.",
    inputs:
      "Draw it over the whole footprint. Allow extra for seams that overlap at least 150 mm (6 in) and for edges turned up the walls.",
    installation:
      "Rake out sharp stones and wood scraps before unrolling it. Tape the seams and fit it closely around every pier and pipe.",
    dependencies:
      "It goes down once the foundation walls or the slab base are ready. In a crawlspace, expect to patch it after the trades have crawled over it.",
    connectedSystems:
      "It allows much smaller crawlspace vents and helps hold back radon gas. It does not stop liquid water, which is the perimeter drain's job.",
    commonMistakes: [
      "Stapling it under the joists, where it traps moisture in the floor.",
      "Puncturing it with stakes during the slab pour.",
    ].join("\n"),
    inspectionPoints: [
      "No soil shows at seams, corners or footings.",
      "No water is pooled on top of the sheet.",
    ].join("\n"),
  },
}

export const crawlspaceVentText: ItemText = {
  synonyms: [
    "foundation vent",
    "crawl space",
    "air brick",
    "underfloor vent",
    "access hatch",
    "crawl door",
  ],
  prerequisiteReasons: ["The openings are formed in the foundation wall."],
  card: {
    whatItIs:
      "These are screened openings through the foundation, each about 400 by 200 mm (16 by 8 in). A larger hatch lets a person get under the floor.",
    purpose:
      "Outdoor air passing through carries ground moisture away from the wood. In humid regions it can bring in more than it removes, so builders there often seal the crawlspace instead.",
    whereUsed:
      "Vents go on opposite walls for a cross draft, normally with one within 914 mm (3 ft) of each corner. A hatch through the wall is at least 406 by 610 mm (16 by 24 in).",
    inputs:
      "Place each vent in the foundation wall, facing out. Total open area must be 1/150 of the floor, which is 0.8 m² (8.6 ft²) for 120 m² (1,292 ft²). With a ground vapour retarder and cross ventilation, a tenth of that is enough.",
    installation:
      "Fix a box in the wall form for each opening, high enough to stay above the finished soil. Cover it with rust-resistant 6 mm (¼ in) mesh to keep rodents out.",
    dependencies:
      "Their positions are decided before the foundation wall is poured. The hatch must suit anything that will later be carried under the house.",
    connectedSystems:
      "Venting makes the crawlspace nearly as cold as outdoors. The floor, ducts and water pipes in it therefore all need insulation.",
    commonMistakes: [
      "Counting the frame's size instead of the smaller open area stamped on it.",
      "Putting an opening directly under the end of a girder.",
    ].join("\n"),
    inspectionPoints: [
      "Screens are whole and not blocked by insulation.",
      "No pipe or duct runs across the hatch.",
    ].join("\n"),
  },
}

export const waterResistiveBarrierText: ItemText = {
  synonyms: [
    "housewrap",
    "tyvek",
    "WRB",
    "building paper",
    "breather membrane",
    "weather barrier",
    "building wrap",
    "drainage plane",
  ],
  prerequisiteReasons: ["The thin sheet needs a solid surface behind it."],
  card: {
    whatItIs:
      "House wrap is a thin sheet that stops liquid water but lets water vapour through. Codes call it the water-resistive barrier.",
    purpose:
      "It drains away the rain that gets past the siding. Because it breathes, a damp wall can still dry to the outside.",
    whereUsed:
      "It covers the sheathing of every exterior wall, up into the gables. Its bottom edge hangs just over the top of the foundation.",
    inputs:
      "Draw it along all the sheathed walls. A roll 2.74 m (9 ft) tall covers about one storey in a single pass.",
    installation:
      "Start at the bottom and lap each upper sheet at least 50 mm (2 in) over the lower, with 150 mm (6 in) at upright seams. Fasten it with plastic-capped nails and tape the joints.",
    dependencies:
      "It goes on after the sheathing nails have been inspected. Windows and doors are then flashed into it.",
    connectedSystems:
      "Every pipe, vent and cable through the wall needs a flashing patch lapped with it. Sealed at top and bottom, it also cuts air leakage.",
    commonMistakes: [
      "Cutting an X at window openings, which leaves no flap to lap over the top.",
      "Relying on tape to fix a lap that faces uphill.",
    ].join("\n"),
    inspectionPoints: [
      "Water running down from any point would stay on the outer face.",
      "Rips from wind and ladders are patched before siding.",
    ].join("\n"),
  },
}

export const atticVentText: ItemText = {
  synonyms: [
    "ridge vent",
    "soffit vent",
    "roof vent",
    "eave vent",
    "loft ventilation",
    "attic ventilation",
    "baffle",
  ],
  prerequisiteReasons: ["The ridge vent is fastened over the top rows of shingles."],
  card: {
    whatItIs:
      "These are low inlets under the eaves and a continuous outlet along the peak. Wind and rising warm air move outdoor air between them.",
    purpose:
      "The airflow removes moisture that would condense under the roof deck. In winter it keeps the roof cold, so that snow does not melt and refreeze as ice dams.",
    whereUsed:
      "They are used wherever insulation lies on the attic floor. An attic insulated with foam at the roof line is left unvented instead.",
    inputs:
      "Draw the run along the ridge. Open area should be 1/150 of the attic floor, or 1/300 where the code's conditions for balanced high and low vents are met. At 1/300, a 120 m² (1,292 ft²) attic needs 0.4 m² (4.3 ft²).",
    installation:
      "Cut the deck back about 25 mm (1 in) on each side of the peak, nail the vent over the slot and cap it with shingles. Provide at least as much opening at the soffits as at the ridge.",
    dependencies:
      "The ridge vent is the last piece of the shingling. Baffles, the chutes that keep the eaves open, go in before the attic is insulated.",
    connectedSystems:
      "Vents cannot make up for a leaky ceiling or a bath fan that ends in the attic. With too little intake, the ridge sucks heated air out of the house.",
    commonMistakes: [
      "Mixing a ridge vent with a powered attic fan, which pulls air in at the ridge.",
      "Fitting perforated soffit panels over solid wood.",
    ].join("\n"),
    inspectionPoints: [
      "Daylight shows at the eaves from inside the attic.",
      "At least 25 mm (1 in) of air space remains between insulation and deck.",
    ].join("\n"),
  },
}
