import type { ItemText } from "../types"

export const roomText: ItemText = {
  synonyms: [
    "space",
    "floor plan",
    "layout",
    "bedroom",
    "bathroom",
    "kitchen",
    "living room",
    "lounge",
    "dining",
    "study",
    "utility",
    "hall",
  ],
  prerequisiteReasons: ["A room is marked out on a floor that already exists."],
  card: {
    whatItIs:
      "A room is a part of the floor plan set aside for one use, such as sleeping or cooking. It is a design decision rather than something you buy.",
    purpose:
      "Its use decides which rules apply to it. A bedroom needs an escape opening and a smoke alarm, while a kitchen needs its own countertop circuits.",
    whereUsed:
      "Rooms divide up the floor of each storey. Kitchens and bathrooms are best kept back to back or stacked, so that they share short pipe runs.",
    inputs:
      "Draw its outline and choose its use. A living space other than a kitchen needs at least 6.5 m² (70 ft²) and must measure 2.13 m (7 ft) or more each way.",
    installation:
      "Carpenters snap chalk lines on the floor for both faces of every wall. They allow for the 13 mm (½ in) of gypsum board that each face will gain.",
    dependencies:
      "The subfloor or slab is the drawing board for this full-size layout. Partitions, doors and fixtures all follow the lines.",
    connectedSystems:
      "A room's area sets the airflow of the supply ducts whose registers are in it. Its wall lengths set how many outlets it needs.",
    commonMistakes: [
      "Planning a bedroom that can only be reached through another bedroom.",
      "Leaving no space for furniture once the door swings are drawn.",
    ].join("\n"),
    inspectionPoints: [
      "Living spaces have ceilings at least 2.13 m (7 ft) high.",
      "Hallways are at least 914 mm (36 in) wide.",
    ].join("\n"),
  },
}

export const partitionWallText: ItemText = {
  synonyms: [
    "interior wall",
    "internal wall",
    "non-bearing wall",
    "stud partition",
    "dividing wall",
    "wet wall",
    "2x4",
  ],
  prerequisiteReasons: ["Its bottom plate is fastened to the floor."],
  card: {
    whatItIs:
      "A partition is a light interior wall that carries only its own weight and what hangs on it. It is usually framed with 2×4 studs.",
    purpose:
      "It separates rooms for privacy and quiet. Its hollow core hides wiring, pipes and ducts.",
    whereUsed:
      "Partitions enclose bedrooms, bathrooms and closets. One that holds a 3 in drain stack is called a wet wall and is framed with 2×6s.",
    inputs:
      "Draw its line and choose the stud spacing. Studs at 406 mm (16 in) give a stiffer wall, and 610 mm (24 in) saves lumber.",
    installation:
      "Stand the wall on its chalk line and nail it to the joists or blocking. Add solid backing wherever cabinets, grab bars or handrails will be screwed on.",
    dependencies:
      "Partitions go up after the floor and the walls that carry load. All of them must be standing before plumbers and electricians start drilling.",
    connectedSystems:
      "Because it holds nothing up, a stud may be bored to 60% of its depth or notched to 40%. For the same reason, it never counts as a support for a beam.",
    commonMistakes: [
      "Wedging it tightly under a truss, so that it picks up roof load.",
      "Leaving inside corners with nothing to screw the gypsum board to.",
    ].join("\n"),
    inspectionPoints: [
      "Door openings are plumb and sized for the doors on order.",
      "Badly bowed studs have been replaced before boarding.",
    ].join("\n"),
  },
}

export const stairText: ItemText = {
  synonyms: [
    "stairs",
    "staircase",
    "stairway",
    "steps",
    "banister",
    "railing",
    "balustrade",
    "stringer",
    "tread",
    "winder",
  ],
  prerequisiteReasons: ["The foot of the flight has to stand on a solid floor."],
  card: {
    whatItIs:
      "A stair is a flight of level treads carried on sloping boards called stringers. The handrail is for gripping, and the guard is the barrier along any open side.",
    purpose:
      "It gives a safe path between storeys and is the main way down in a fire. Equal steps matter because feet learn the rhythm after two strides.",
    whereUsed:
      "Every house of two or more storeys has one, usually near the entry hall. Small plans save space by turning a corner on wedge-shaped treads called winders.",
    inputs:
      "Draw its footprint, at least 914 mm (36 in) wide, and choose the way it faces. Each step may rise at most 196 mm (7¾ in) and needs a tread of at least 254 mm (10 in).",
    installation:
      "Divide the height between finished floors into equal risers, then mark and cut the stringers. With four or more risers, fit a handrail 864 to 965 mm (34 to 38 in) above the tread noses.",
    dependencies:
      "It needs the lower floor to stand on and a framed opening in the floor above. Temporary rails protect that opening until the finished guard is fitted.",
    connectedSystems:
      "Doubled joists around the stairwell carry the ones that were cut short. Ducts and drains cannot cross the well, and an electrical panel may not hang over the steps.",
    commonMistakes: [
      "Forgetting the flooring thickness, so that the first or last step differs.",
      "Making the floor opening too short for 2.03 m (6 ft 8 in) of headroom.",
    ].join("\n"),
    inspectionPoints: [
      "The tallest and shortest risers differ by no more than 9.5 mm (⅜ in).",
      "Landing guards are at least 914 mm (36 in) high and stop a 102 mm (4 in) ball.",
    ].join("\n"),
  },
}
