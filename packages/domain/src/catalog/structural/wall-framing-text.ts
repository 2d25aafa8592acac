import type { ItemText } from "../types"

export const exteriorStudWallText: ItemText = {
  synonyms: [
    "studs",
    "outside wall",
    "external wall",
    "wall framing",
    "timber frame",
    "stick frame",
    "2x6",
    "top plate",
  ],
  prerequisiteReasons: [
    "It is assembled on the floor deck and stands on it.",
    "The sill is what ties the wall framing down to the foundation.",
  ],
  card: {
    whatItIs:
      "This is the wood frame of an outside wall: upright studs between one bottom plate and two top plates. The studs are commonly 2×6 lumber at 406 or 610 mm (16 or 24 in) centres.",
    purpose:
      "It carries the roof and upper floors and resists wind pushing on the house. The spaces between its studs hold the insulation.",
    whereUsed:
      "It runs around the perimeter of every storey. The walls must meet in a closed loop, or the house has a gap in its envelope.",
    inputs:
      "Draw each wall along the edge of the floor and pick its stud spacing. Precut studs 2,353 mm (92⅝ in) long plus three plates give a ceiling about 2.44 m (8 ft) high.",
    installation:
      "Nail the wall together flat on the deck, square it and tilt it up. Brace it plumb, then lap the upper top plate over the corners, with its joints at least 610 mm (24 in) from those below.",
    dependencies:
      "It needs a finished deck or slab and an anchored sill beneath it. Its temporary braces stay until sheathing and the framing above are fastened.",
    connectedSystems:
      "Cables pass through holes no wider than 40% of the stud's depth, and notches are limited to 25%. Water pipes are kept out of it in cold climates so that they do not freeze.",
    commonMistakes: [
      "Building corners that leave a hollow nobody can insulate.",
      "Nailing the bottom plate only to the subfloor and missing the framing below.",
    ].join("\n"),
    inspectionPoints: [
      "Walls are plumb at the corners and straight along the top.",
      "Holes leave at least 16 mm (⅝ in) of wood at the edge of each stud.",
    ].join("\n"),
  },
}

export const bearingWallText: ItemText = {
  synonyms: [
    "load-bearing wall",
    "loadbearing",
    "structural wall",
    "supporting wall",
    "spine wall",
    "studs",
  ],
  prerequisiteReasons: ["Its bottom plate needs a floor to stand on, with support below."],
  card: {
    whatItIs:
      "An interior bearing wall is a stud wall inside the house that holds up a floor, ceiling or roof. It is usually 2×4 or 2×6 studs at 406 mm (16 in) centres under a doubled top plate.",
    purpose:
      "It breaks a long joist span into two shorter ones. Unlike a post, it delivers its load evenly along a line.",
    whereUsed:
      "It typically runs near the middle of the house, across the joists above. Joist ends that overlap on top of a wall are a strong sign that it is bearing.",
    inputs:
      "Draw it directly over a girder, a foundation wall, a thickened strip of slab or another bearing wall, and set the stud spacing. Where it crosses joists, it may be offset from that support by no more than one joist depth.",
    installation:
      "Line its studs up with the joists above and below wherever you can. Frame every doorway in it with a structural header.",
    dependencies:
      "The floor and the support under it are built first. The joists that it carries cannot be loaded until it is plumb and braced.",
    connectedSystems:
      "Cables and small pipes fit through holes up to 35 mm (1⅜ in) in a single 2×4 stud. Ducts belong in a partition instead, because they would cut through the plates.",
    commonMistakes: [
      "Removing studs for a wider opening without propping the floor above.",
      "Standing it in the middle of joists that were not sized for it.",
    ].join("\n"),
    inspectionPoints: [
      "The load can be followed from its top plate down to a footing.",
      "A top plate cut more than halfway through is bridged by a steel tie.",
    ].join("\n"),
  },
}

export const headerText: ItemText = {
  synonyms: [
    "lintel",
    "trimmer",
    "jack stud",
    "king stud",
    "cripple",
    "rough opening",
    "door header",
    "window header",
  ],
  prerequisiteReasons: ["It is built into a stud wall, whose studs hold up its ends."],
  card: {
    whatItIs:
      "A header is a short beam over a door or window opening. It rests on shortened jack studs, which are nailed to full-height king studs.",
    purpose:
      "It picks up the load of the studs that were left out for the opening. Without it the wall would sag onto the frame and jam the door or window.",
    whereUsed:
      "Every opening in a load-carrying wall has one. A doubled 2×6 may do over a small window, while a patio door often needs 2×12s or engineered lumber.",
    inputs:
      "Draw it across the opening to set its span, then pick a section for the load from above. The beam check tests bending, sag and shear, and shear can govern when a short header is heavily loaded.",
    installation:
      "Size the rough opening from the maker's sheet, typically 13 mm (½ in) larger than the window. Seat each end tightly on at least one jack stud, which gives 38 mm (1½ in) of bearing, and use two or more for wide spans.",
    dependencies:
      "It is nailed in while its wall is being framed. Windows and exterior doors cannot be fitted until their openings exist.",
    connectedSystems:
      "Its jack studs create two concentrated loads that need solid wood under them in the floor. Pipes and ducts must rise to one side of the opening.",
    commonMistakes: [
      "Laying the boards flat instead of on edge.",
      "Using one size everywhere without checking what bears on each opening.",
    ].join("\n"),
    inspectionPoints: [
      "Depth and number of jack studs match the header schedule.",
      "No gap shows between the header and the top of its jacks.",
    ].join("\n"),
  },
}

export const wallSheathingText: ItemText = {
  synonyms: [
    "OSB",
    "plywood",
    "shear wall",
    "braced wall panel",
    "racking",
    "sheeting",
    "wall bracing",
  ],
  prerequisiteReasons: ["The panels are nailed to the studs and plates."],
  card: {
    whatItIs:
      "Wall sheathing is a skin of plywood or oriented strand board nailed to the outside of the studs. The usual thickness is 11 mm (7/16 in).",
    purpose:
      "It stops the rectangular frame from leaning over, or racking, in wind and earthquakes. That strength comes from the nails around each panel's edges.",
    whereUsed:
      "Most houses are sheathed on every exterior wall, gables included. The full-height panels near corners do the most bracing work.",
    inputs:
      "Draw it along the exterior stud walls. A standard braced panel is 1.22 m (4 ft) long, with no more than 6.1 m (20 ft) between one and the next.",
    installation:
      "Nail every 150 mm (6 in) along panel edges and every 300 mm (12 in) on the studs between. Leave a 3 mm (⅛ in) gap at joints and back the horizontal joints of braced panels with blocking.",
    dependencies:
      "The stud wall has to be square first, since it cannot be adjusted afterward. The walls are sheathed before the weight and wind load of the roof go on.",
    connectedSystems:
      "It is the backing for house wrap, rigid insulation and siding. With taped seams it can serve as the air barrier too.",
    commonMistakes: [
      "Driving nail heads through the face of the panel, which weakens their hold.",
      "Cutting a large service hole in a required bracing panel.",
    ].join("\n"),
    inspectionPoints: [
      "Nail size and spacing are checked before the wrap goes on.",
      "From inside, no rows of nails can be seen missing the studs.",
    ].join("\n"),
  },
}
