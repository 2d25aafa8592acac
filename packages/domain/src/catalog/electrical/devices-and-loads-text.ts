import type { ItemText } from "../types"

export const receptacleText: ItemText = {
  synonyms: [
    "outlet",
    "socket",
    "plug",
    "wall plug",
    "power point",
    "duplex",
    "plug socket",
    "power outlet",
  ],
  prerequisiteReasons: ["An outlet is dead without a cable from the panel."],
  card: {
    whatItIs:
      "A receptacle is the wall fitting that a plug goes into, usually a pair rated 15 A at 120 V. The short slot is hot, the long slot is neutral and the round hole is ground.",
    purpose:
      "It puts power within reach of a lamp or appliance cord. Having enough of them keeps extension cords from running under rugs.",
    whereUsed:
      "In living spaces no point along a wall may be more than 1.83 m (6 ft) from one, so they are at most 3.66 m (12 ft) apart. Any wall 610 mm (2 ft) or wider counts.",
    inputs:
      "Place it on a wall, face it into the room and set its assumed load. The usual 180 VA is a planning figure borrowed from commercial work, since nobody knows what will be plugged in.",
    installation:
      "Set the box about 300 to 450 mm (12 to 18 in) above the floor. Connect black to the brass screw, white to the silver screw and bare copper to the green one.",
    dependencies:
      "Its box and cable go in with the branch circuit. The device itself is fitted after painting.",
    connectedSystems:
      "Its load counts against the circuit that it is connected to. In an outside wall, the box is sealed so that it does not leak air.",
    commonMistakes: [
      "Swapping hot and neutral, which leaves a lamp's screw shell live.",
      "Looping the wire counterclockwise, so that tightening pushes it off the screw.",
    ].join("\n"),
    inspectionPoints: [
      "The face is marked TR, showing that it has child-safe shutters.",
      "The device is firm in its box and the plate covers the hole.",
    ].join("\n"),
  },
}

export const gfciReceptacleText: ItemText = {
  synonyms: [
    "GFI",
    "ground fault",
    "RCD socket",
    "safety outlet",
    "bathroom outlet",
    "kitchen outlet",
    "outdoor socket",
    "plug",
  ],
  prerequisiteReasons: ["It needs a live circuit to monitor and switch off."],
  card: {
    whatItIs:
      "A ground-fault circuit interrupter (GFCI) is an outlet with Test and Reset buttons. It compares the current going out with the current coming back.",
    purpose:
      "A difference of about 5 milliamps means that current is leaking, perhaps through a person. It cuts the power in a fraction of a second, when an ordinary breaker would notice nothing.",
    whereUsed:
      "This protection is required in bathrooms, kitchens, laundries, garages, crawlspaces and outdoors. It also applies within 1.83 m (6 ft) of any sink, tub or shower.",
    inputs:
      "Put it on a wall near the wet area, choose its facing and enter the load you expect. Raise the assumed 180 VA to about 1,500 VA to see what a kettle does to the circuit.",
    installation:
      "Connect the cable from the panel to the terminals marked Line. Ordinary outlets wired from the Load terminals are then protected too.",
    dependencies:
      "It can go on a general, kitchen, laundry or bathroom circuit. Choose a deep box at rough-in, because its body is bulky.",
    connectedSystems:
      "The plumbing layout decides where it is needed. It does not sense overloads, so the circuit still relies on its breaker.",
    commonMistakes: [
      "Reversing the Line and Load cables.",
      "Hiding it behind an appliance where nobody can reset it.",
    ].join("\n"),
    inspectionPoints: [
      "Pressing Test kills it and every outlet that it protects.",
      "Outdoor ones are weather resistant, with covers that close over a plug.",
    ].join("\n"),
  },
}

export const lightFixtureText: ItemText = {
  synonyms: [
    "lamp",
    "lighting",
    "luminaire",
    "ceiling light",
    "light fitting",
    "downlight",
    "recessed light",
    "can light",
    "switch",
    "LED",
  ],
  prerequisiteReasons: ["The light and its switch need a cable to feed them."],
  card: {
    whatItIs:
      "This is a permanently wired lamp holder or LED unit and the switch that controls it. The switch opens the hot wire, never the neutral.",
    purpose:
      "It lets people light a room from the doorway before walking in. A 9 W LED gives about 800 lumens, as much light as an old 60 W bulb.",
    whereUsed:
      "Living spaces, bathrooms, halls and entrances all need switched lighting. A stair with six or more risers needs a switch at both the top and the bottom.",
    inputs:
      "Position it on the ceiling and set the lamp load. Use the fixture's maximum rating, such as 60 VA, because someone may fit a bigger lamp later.",
    installation:
      "Fasten a ceiling box to the framing or to a bar between joists. Put the switch about 1.2 m (48 in) above the floor, and bring a neutral to its box for future controls.",
    dependencies:
      "Boxes and cable are roughed in with the branch circuit. The fixture is hung once the ceiling is painted.",
    connectedSystems:
      "A recessed light under the attic must be airtight and rated IC, for contact with insulation. Bulky fixtures are kept away from sprinkler heads so that they do not block the spray.",
    commonMistakes: [
      "Hanging a ceiling fan from a box made only for a light.",
      "Pairing LED lamps with a dimmer that makes them flicker.",
    ].join("\n"),
    inspectionPoints: [
      "Fixtures over a shower are marked for damp or wet locations.",
      "Closet lights keep their required distance from the shelves.",
    ].join("\n"),
  },
}

export const electricRangeText: ItemText = {
  synonyms: ["stove", "cooker", "oven", "cooktop", "hob", "induction", "kitchen range"],
  prerequisiteReasons: ["Its heating elements need far more power than a wall outlet gives."],
  card: {
    whatItIs:
      "An electric range combines a cooktop and an oven in one appliance, usually 762 mm (30 in) wide. It heats with resistance elements or by magnetic induction.",
    purpose:
      "It cooks without a flame, so no fuel is burned indoors. With everything on, it is one of the largest loads in the house.",
    whereUsed:
      "It stands in a gap in the kitchen cabinets, with counter on both sides for hot pans. Keep it away from doorways and window curtains.",
    inputs:
      "Set its position, facing and load. A nameplate may read 12,000 VA, but the code lets one such range count as 8,000 VA on its circuit because the elements cycle on and off. A real service calculation by this method uses the full nameplate.",
    installation:
      "Fit a four-wire cord and remove the strap that links neutral to the frame. Screw the anti-tip bracket to the floor or wall and slide the rear foot into it.",
    dependencies:
      "It needs its own 240 V circuit, which must be 50 A to pass the 80% check here, although the code accepts 40 A. It is pushed into place after the cabinets and flooring.",
    connectedSystems:
      "The range hood above it removes steam and grease. Unprotected cabinets must be at least 762 mm (30 in) above the cooking surface.",
    commonMistakes: [
      "Leaving off the anti-tip bracket, so that a child on the open door can topple it.",
      "Putting the outlet where it stops the range sliding back.",
    ].join("\n"),
    inspectionPoints: [
      "A gentle pull on the back shows that the bracket holds.",
      "The cord is held by a strain-relief clamp.",
    ].join("\n"),
  },
}

export const clothesDryerText: ItemText = {
  synonyms: ["tumble dryer", "drier", "laundry", "electric dryer", "NEMA 14-30"],
  prerequisiteReasons: ["Its heater runs on 240 V.", "Its damp, linty air has to be led outdoors."],
  card: {
    whatItIs:
      "A dryer tumbles laundry in a stream of heated air. A standard electric model is about 690 mm (27 in) wide.",
    purpose:
      "It evaporates the water left after the washer's spin. One load can release 2 to 4 L (½ to 1 gal), which must not end up in the house.",
    whereUsed:
      "It stands beside or on top of the washer. A spot against an outside wall gives the shortest exhaust run.",
    inputs:
      "Place it, turn it to face the room and enter the nameplate load. A typical 5,000 VA dryer draws about 21 A, which suits a 30 A circuit.",
    installation:
      "Level the feet and plug it into a four-slot outlet. Join it to the vent with one listed metal connector no longer than 2.44 m (8 ft).",
    dependencies:
      "Both the 240 V circuit and the vent are built into the wall beforehand. The machine arrives after the floor is finished.",
    connectedSystems:
      "It blows out roughly 70 L/s (150 CFM) of air, which has to leak or be let back into the house. Its nameplate rating joins the fixed appliances in the service load.",
    commonMistakes: [
      "Crushing the connector by pushing the machine hard against the wall.",
      "Leaving the neutral strapped to the frame when using a four-wire cord.",
    ].join("\n"),
    inspectionPoints: [
      "The connector is visible for its whole length and does not pass through a wall.",
      "The drum both turns and heats, which shows that both hot wires are live.",
    ].join("\n"),
  },
}
