import type { ItemText } from "../types"

export const branchCircuitText: ItemText = {
  synonyms: [
    "wiring",
    "wire",
    "romex",
    "NM cable",
    "lighting circuit",
    "14/2",
    "15 amp",
    "breaker",
    "home run",
  ],
  prerequisiteReasons: ["Every circuit starts at a breaker that protects its wire."],
  card: {
    whatItIs:
      "A general branch circuit is one breaker and the cable that runs from it to a group of lights and outlets. At 15 A it uses 14 AWG copper, and a smaller AWG number means a thicker wire.",
    purpose:
      "It supplies everyday 120 V loads such as lamps, televisions and chargers. Splitting the house into several circuits keeps one fault from darkening all of it.",
    whereUsed:
      "These circuits serve bedrooms, living rooms and halls. One for about every 40 m² (430 ft²) of floor is a comfortable allowance.",
    inputs:
      "Choose the breaker and wire size, and use Other load for anything beyond the connected devices. The limit is 80% of breaker amps times 120 V, which is 1,440 volt-amperes (VA) at 15 A. Real codes apply that 80% mainly to continuous loads, which run for three hours or more. Wire size follows the breaker until you set it yourself.",
    installation:
      "Drill through the middle of the studs, keeping the cable 32 mm (1¼ in) from each face. Staple it at least every 1.37 m (4½ ft) and leave 150 mm (6 in) of free wire in each box.",
    dependencies:
      "The panel is hung first, and cable is pulled after pipes and ducts because it bends around them easily. It stays switched off until its devices and covers are on.",
    connectedSystems:
      "Smoke alarms, exhaust fans and the media enclosure draw from these circuits too. In living areas the breaker is an arc-fault type, which detects dangerous sparking.",
    commonMistakes: [
      "Curing an overload with a 20 A breaker on 14 AWG wire, which is a fire hazard, instead of splitting the load.",
      "Driving staples so hard that they crush the insulation.",
    ].join("\n"),
    inspectionPoints: [
      "The breaker suits the thinnest wire anywhere on the circuit.",
      "The cable's outer jacket reaches at least 6 mm (¼ in) into each box.",
    ].join("\n"),
  },
}

export const smallApplianceCircuitText: ItemText = {
  synonyms: [
    "kitchen circuit",
    "countertop circuit",
    "SABC",
    "12/2",
    "20 amp",
    "kitchen wiring",
    "breaker",
  ],
  prerequisiteReasons: ["Each kitchen circuit needs its own 20 A breaker."],
  card: {
    whatItIs:
      "This is a 20 A, 120 V circuit kept for outlets where food is prepared and eaten. It is wired with 12 AWG copper, usually in a yellow jacket.",
    purpose:
      "Kettles, toasters and microwaves each draw up to about 1,500 VA. Separate circuits let two of them run at once without tripping a breaker.",
    whereUsed:
      "Every kitchen needs at least two, serving the countertop. They may also supply wall outlets in the pantry and dining room.",
    inputs:
      "Set the breaker and wire, then enter plug-in appliances as Other load on top of the connected outlets. The check allows 1,920 VA at 20 A, although a real circuit may carry its full 2,400 VA for short jobs like boiling water.",
    installation:
      "Mount the boxes no more than 510 mm (20 in) above the future countertop and at most 1.22 m (4 ft) apart. Alternate the two circuits along the counter so that neighbouring appliances do not share one.",
    dependencies:
      "It runs from the panel to positions taken from the cabinet drawings. Those drawings have to be final before the boxes are nailed up.",
    connectedSystems:
      "Each one adds 1,500 VA to the service load calculation. Its outlets need both ground-fault and arc-fault protection.",
    commonMistakes: [
      "Tapping it for the kitchen lights or the range hood.",
      "Missing a short counter, since any piece 305 mm (12 in) wide needs an outlet.",
    ].join("\n"),
    inspectionPoints: [
      "Switching off one breaker leaves some countertop outlets live.",
      "No 14 AWG cable has been spliced into the run.",
    ].join("\n"),
  },
}

export const dedicatedCircuitText: ItemText = {
  synonyms: [
    "laundry circuit",
    "bathroom circuit",
    "washer circuit",
    "dedicated circuit",
    "12/2",
    "20 amp",
    "breaker",
  ],
  prerequisiteReasons: ["It runs straight back to a breaker of its own."],
  card: {
    whatItIs:
      "This is a 20 A, 120 V circuit reserved for either the laundry outlets or the bathroom outlets. A house needs at least one of each.",
    purpose:
      "A hair dryer can draw 1,800 VA and a washing machine about 1,200 VA. On a shared lighting circuit, either could trip the breaker.",
    whereUsed:
      "One ends within 1.83 m (6 ft) of the washer. The other supplies an outlet within 914 mm (3 ft) of each bathroom basin.",
    inputs:
      "Keep 12 AWG or thicker wire with the 20 A breaker, and type the washer or hair dryer as Other load. That plus the connected load must stay within 1,920 VA, an 80% limit that codes reserve mainly for long-running loads.",
    installation:
      "Run the cable to the first outlet and put the ground-fault protection there or at the breaker. Keep the washer's box to one side of the hose valves, where drips cannot reach it.",
    dependencies:
      "The panel must have a free breaker space for each one. The plumber's basin and washer positions decide where the boxes go.",
    connectedSystems:
      "The laundry circuit counts as 1,500 VA in the service load, while the bathroom circuit adds nothing extra. A circuit serving only one bathroom may also run that room's light and fan.",
    commonMistakes: [
      "Extending it to a bedroom or hall outlet.",
      "Expecting the 120 V laundry circuit to run a full-size electric dryer.",
    ].join("\n"),
    inspectionPoints: [
      "Laundry and bathroom outlets are on different breakers.",
      "No outlet sits inside or directly over the tub or shower.",
    ].join("\n"),
  },
}

export const applianceCircuit240vText: ItemText = {
  synonyms: [
    "220 V",
    "240 volt",
    "double pole",
    "two-pole breaker",
    "dryer circuit",
    "range circuit",
    "cooker circuit",
    "10/3",
    "30 amp",
  ],
  prerequisiteReasons: ["Only the panel can connect it across both 120 V bus bars."],
  card: {
    whatItIs:
      "This circuit uses two hot wires and a double breaker to supply one large appliance. Ranges and dryers add a neutral for their 120 V lights and motors.",
    purpose:
      "Twice the voltage delivers the same power with half the current. That keeps the wire for big heating loads to a practical size.",
    whereUsed:
      "The range, dryer, water heater, air handler and heat pump each get their own. The cables usually take the direct route under the floor.",
    inputs:
      "Choose a breaker and wire for the connected and other load, which may reach 80% of the amps times 240 V. A 30 A circuit therefore allows 5,760 VA. Copper wire must be at least 10 AWG for 30 A, 8 AWG for 40 A and 6 AWG for 50 A.",
    installation:
      "Run one unspliced cable from the panel to the appliance's outlet or disconnect switch. If a white wire is used as a hot, mark it with black or red tape at both ends.",
    dependencies:
      "It takes two neighbouring spaces in the panel. Read the appliance's nameplate before buying cable, because models differ.",
    connectedSystems:
      "It is how the plumbing and heating equipment get their power. A hard-wired appliance needs a disconnect within sight or a breaker that can be locked off.",
    commonMistakes: [
      "Using two separate single breakers, so that one hot wire can stay live.",
      "Sizing aluminum cable from the copper table.",
    ].join("\n"),
    inspectionPoints: [
      "The breaker does not exceed the maximum on the nameplate.",
      "Cable under the floor is fastened to the framing and clear of the soil.",
    ].join("\n"),
  },
}

export const junctionBoxText: ItemText = {
  synonyms: ["j-box", "splice box", "electrical box", "pull box", "wire nut", "joint box"],
  prerequisiteReasons: ["There must be a cable to splice inside it."],
  card: {
    whatItIs:
      "A junction box is a covered plastic or steel enclosure where cables are joined. A common one is 100 mm (4 in) square.",
    purpose:
      "Splices are the likeliest place for wiring to loosen and spark. The box keeps that heat away from wood and lets the joint be found again.",
    whereUsed:
      "It goes wherever a circuit splits away from an outlet or switch, often in the attic or crawlspace. Its cover must stay reachable without cutting into the building.",
    inputs:
      "Place it on the circuit where the run divides. A real box is sized by volume, allowing 33 cm³ (2 in³) for each 14 AWG wire and 37 cm³ (2¼ in³) for each 12 AWG wire.",
    installation:
      "Screw the box to framing and clamp every cable where it enters. Join hot to hot, neutral to neutral and all the grounds with listed connectors, then tug each wire.",
    dependencies:
      "The feeding circuit is pulled first. Runs that leave the box are live only if that feed leads back to the panel.",
    connectedSystems:
      "Everything beyond the box adds to the load on the same breaker. In an attic, mount it above the depth of the blown insulation.",
    commonMistakes: [
      "Hiding it behind gypsum board.",
      "Cramming in more wires than its stamped volume allows.",
    ].join("\n"),
    inspectionPoints: [
      "A metal box is connected to the ground wires.",
      "A blank cover is on and no knockout holes are open.",
    ].join("\n"),
  },
}
