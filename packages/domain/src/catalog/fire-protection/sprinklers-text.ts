import type { ItemText } from "../types"

export const sprinklerRiserText: ItemText = {
  synonyms: [
    "fire riser",
    "fire sprinkler",
    "backflow",
    "check valve",
    "sprinkler manifold",
    "NFPA 13D",
    "fire suppression",
  ],
  prerequisiteReasons: [
    "The sprinklers draw their water from the house supply.",
    "The heavy valve assembly is strapped to an inside wall.",
  ],
  card: {
    whatItIs:
      "The riser is the upright pipe where the sprinkler system begins. It carries a check valve, a pressure gauge, a flow switch and a test drain.",
    purpose:
      "It sends water up to the sprinkler pipes on each storey. The check valve lets water pass one way only, keeping stale water out of the drinking supply.",
    whereUsed:
      "It stands near the water entry in a space kept above 4 °C (40 °F). A utility room wall with an access panel is typical.",
    inputs:
      "Place it on an interior wall near the main shutoff and set the storeys that it reaches. It is commonly 1 in pipe, sized to supply the two most demanding heads at once.",
    installation:
      "Branch it off ahead of any water softener or filter that would restrict the flow. Point the check valve's arrow toward the sprinklers and lead the test drain outdoors.",
    dependencies:
      "The main shutoff and a supporting wall come first. Ceiling pipes and the waterflow alarm are then connected to it.",
    connectedSystems:
      "It shares one shutoff with the taps, so nobody can leave the sprinklers off without noticing. The supply must last 10 minutes, or 7 in a small one-storey house.",
    commonMistakes: [
      "Adding an unlocked valve that shuts off only the sprinklers.",
      "Ignoring the pressure lost through a small water meter.",
    ].join("\n"),
    inspectionPoints: [
      "The gauge shows at least the pressure assumed in the design.",
      "A sign at the main shutoff warns that it also serves fire sprinklers.",
    ].join("\n"),
  },
}

export const sprinklerPipeText: ItemText = {
  synonyms: [
    "fire sprinkler",
    "CPVC",
    "orange pipe",
    "blazemaster",
    "sprinkler main",
    "branch line",
    "fire line",
  ],
  prerequisiteReasons: [
    "The riser is its only source of water.",
    "Its glued joints must be made and cured in the dry.",
  ],
  card: {
    whatItIs:
      "Sprinkler pipe is the network that runs above the ceilings to each head. It is usually orange CPVC plastic or PEX, in ¾ in or 1 in size.",
    purpose:
      "It stays full of pressurized water, ready the instant that a head opens. Its bore must be large enough to leave good pressure at the farthest room.",
    whereUsed:
      "It runs through floor framing and along the bottom of the attic. In cold regions, designers keep it in inside walls and use wall-mounted heads.",
    inputs:
      "Draw it from the riser across the rooms to be protected. Every extra length and elbow costs pressure, which a real design adds up pipe by pipe.",
    installation:
      "Cut the pipe square, remove the burr and join it with the maker's own cement. Fix a hanger close to each head so that the pipe cannot kick upward when water flows.",
    dependencies:
      "It follows the riser once the roof is dried in. It is pressure-tested before the ceiling hides it.",
    connectedSystems:
      "Attic insulation is tented over it, with none underneath, so that house heat keeps it from freezing. Cables must not rest on CPVC, because some jackets damage it.",
    commonMistakes: [
      "Gluing a fitting with the head already in, so that cement plugs the opening.",
      "Filling the system before the joints have cured.",
    ].join("\n"),
    inspectionPoints: [
      "The pipe's printing shows a listing for fire sprinkler use.",
      "No part of the run lies on the cold side of the insulation.",
    ].join("\n"),
  },
}

export const sprinklerHeadText: ItemText = {
  synonyms: [
    "fire sprinkler",
    "pendent",
    "sidewall sprinkler",
    "concealed head",
    "nozzle",
    "fire suppression",
  ],
  prerequisiteReasons: ["The head screws into a pipe that brings it water."],
  card: {
    whatItIs:
      "A sprinkler head is a nozzle held shut by a glass bulb or a soldered link. Heat releases it, typically at 68 °C (155 °F).",
    purpose:
      "It wets the fire and the walls early, giving people time to get out. Only a head that gets hot opens, and smoke alone sets off none.",
    whereUsed:
      "Heads protect living spaces, kitchens and halls. Bathrooms up to 5.1 m² (55 ft²), small closets, garages and unused attics may go without.",
    inputs:
      "Place each head on the ceiling near a sprinkler pipe. Depending on its listing, one covers a square 3.7 to 6.1 m (12 to 20 ft) wide, and never more than 37 m² (400 ft²).",
    installation:
      "Tighten it with the maker's special wrench, never by its frame. Keep heads at least 2.44 m (8 ft) apart so that one does not cool its neighbour.",
    dependencies:
      "The pipe outlets are set to suit the finished ceiling level. Protective caps stay on until the painters have left.",
    connectedSystems:
      "A ceiling head should be 914 mm (3 ft) from the centre of a fan or surface light. Near a range or a hot air register, it needs a higher temperature rating.",
    commonMistakes: [
      "Painting a head or its cover plate, which then has to be replaced.",
      "Swapping in a model with different coverage from the design.",
    ].join("\n"),
    inspectionPoints: [
      "Each glass bulb is uncracked and still holds its coloured liquid.",
      "No beam or tall cabinet shadows part of the room.",
    ].join("\n"),
  },
}

export const sprinklerFlowTestText: ItemText = {
  synonyms: [
    "bucket test",
    "fire sprinkler test",
    "flow verification",
    "sprinkler inspection",
    "commissioning",
  ],
  prerequisiteReasons: ["The test proves the flow that the installed heads need."],
  card: {
    whatItIs:
      "This test runs water from the sprinkler system and measures how much comes out. Fitters call it a bucket test.",
    purpose:
      "A gauge can show good pressure even when a blockage would choke the flow. Running water proves that the design works with the real street supply.",
    whereUsed:
      "It is done at the one or two heads that are hardest to supply, usually the highest and farthest. Many fire departments ask to witness it.",
    inputs:
      "Put the marker at the sprinkler riser. A head covering a 4.9 m (16 ft) square typically needs about 49 L/min (13 gal/min).",
    installation:
      "Replace the chosen heads with valved test pipes that have the same size of opening. Run them together into marked containers for a timed minute, then refit the heads as their maker directs.",
    dependencies:
      "The heads and the permanent water meter must be in place. Many fitters also run it before the ceilings close, when a pipe is easier to change.",
    connectedSystems:
      "A poor result often traces back to the water service or a half-closed valve. The moving water should also ring the waterflow alarm.",
    commonMistakes: [
      "Flowing one head when the design calls for two.",
      "Leaving the water turned off afterward.",
    ].join("\n"),
    inspectionPoints: [
      "The measured volume meets or beats the design flow for each head.",
      "The system is refilled and the disturbed joints are dry.",
    ].join("\n"),
  },
}
