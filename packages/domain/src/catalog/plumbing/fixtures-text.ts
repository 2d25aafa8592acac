import type { ItemText } from "../types"

export const kitchenSinkText: ItemText = {
  synonyms: ["sink", "faucet", "tap", "kitchen basin", "garbage disposal", "dishwasher", "P-trap"],
  prerequisiteReasons: ["Its dirty water needs a drain to go to."],
  card: {
    whatItIs:
      "A kitchen sink is a deep basin set into the countertop, with a mixing faucet. Below it, a U-shaped trap holds water that blocks sewer gas.",
    purpose:
      "It supplies water for cooking and takes away dishwater. Every dwelling is required to have one.",
    whereUsed:
      "It usually sits between the refrigerator and the range, often under a window. A double bowl needs a base cabinet about 914 mm (36 in) wide.",
    inputs:
      "Set its position, facing and drainage fixture units. It counts as 2, even with a dishwasher and food disposer attached, and needs a 1½ in trap.",
    installation:
      "Mount the faucet and strainers before lowering the sink into a bead of sealant. Loop the dishwasher hose up under the counter, or through an air gap, so that dirty water cannot run back.",
    dependencies:
      "Its drain and both supplies are stubbed out of the wall at rough-in. The sink itself waits for the countertop.",
    connectedSystems:
      "Its waste runs through a branch drain to the stack or building drain. Nearby outlets, and the dishwasher, need ground-fault protection.",
    commonMistakes: [
      "Setting the wall drain too high for a deep bowl with a disposer.",
      "Using ribbed flexible waste pipe, which holds grease.",
    ].join("\n"),
    inspectionPoints: [
      "A full bowl drains with no drips in the cabinet.",
      "The trap holds a water seal 50 to 100 mm (2 to 4 in) deep.",
    ].join("\n"),
  },
}

export const lavatoryText: ItemText = {
  synonyms: [
    "sink",
    "basin",
    "washbasin",
    "wash hand basin",
    "vanity",
    "lav",
    "faucet",
    "tap",
    "pedestal",
  ],
  prerequisiteReasons: ["The basin cannot empty without a drain."],
  card: {
    whatItIs:
      "Lavatory is the plumber's word for a bathroom hand basin. It may sit in a vanity cabinet, stand on a pedestal or hang from the wall.",
    purpose:
      "It provides water for washing hands and brushing teeth. Its faucet is limited to 8.3 L/min (2.2 gal/min), and many use far less.",
    whereUsed:
      "There is one in or beside every room with a toilet. Its rim is usually 810 to 914 mm (32 to 36 in) above the floor.",
    inputs:
      "Place it against a wall, facing the room, and confirm its fixture units. At 1 unit it is the smallest drainage load in the house, with a trap of at least 1¼ in size.",
    installation:
      "Bring the drain out of the wall about 460 mm (18 in) above the floor. Fit the pop-up stopper, then line up the P-shaped trap without forcing it.",
    dependencies:
      "A vented drain has to be in the wall first. Wall-hung and pedestal basins also need wood backing before the gypsum board goes up.",
    connectedSystems:
      "Its drain often doubles as the vent for the toilet and tub, which is called wet venting. A ground-fault protected outlet belongs within 914 mm (3 ft) of its edge.",
    commonMistakes: [
      "Dropping the trap straight through the floor in an S shape, which siphons itself dry.",
      "Overtightening the drain nut and cracking the china.",
    ].join("\n"),
    inspectionPoints: [
      "There is 533 mm (21 in) of clear floor in front of the basin.",
      "The stopper holds water, and the basin then empties without gurgling.",
    ].join("\n"),
  },
}

export const toiletText: ItemText = {
  synonyms: [
    "WC",
    "water closet",
    "loo",
    "commode",
    "toilet bowl",
    "closet flange",
    "cistern",
    "john",
  ],
  prerequisiteReasons: ["Each flush has to be carried away to the sewer."],
  card: {
    whatItIs:
      "A toilet is a china bowl with a built-in trap and a tank of flush water. Plumbing codes call it a water closet.",
    purpose:
      "A fast rush of water starts a siphon that pulls the waste out. Modern models use at most 6 L (1.6 gal) per flush.",
    whereUsed:
      "Every dwelling has at least one, best placed near the stack. It needs 381 mm (15 in) from its centre to any side wall and 533 mm (21 in) clear in front.",
    inputs:
      "Choose its position and facing, and leave its fixture units at 3 for a low-flow model. Every pipe that it drains through must be at least 3 in size, because smaller pipe cannot pass solids.",
    installation:
      "Centre the floor flange 305 mm (12 in) from the finished wall and screw it down on top of the finished floor. Press the bowl onto a new wax ring and tighten the two bolts evenly.",
    dependencies:
      "Its drain is roughed in from the stack while the floor is open. The bowl is set after the flooring is laid.",
    connectedSystems:
      "It takes cold water only, through a small stop valve. The joists have to be laid out to miss its drain.",
    commonMistakes: [
      "Measuring the flange position from bare studs and forgetting the wall finish.",
      "Leaving the bowl rocking, which breaks the wax seal.",
    ].join("\n"),
    inspectionPoints: [
      "The floor around the base stays dry after several flushes.",
      "The tank stops filling below the top of its overflow tube.",
    ].join("\n"),
  },
}

export const bathtubText: ItemText = {
  synonyms: ["bath", "tub", "shower", "tub-shower", "shower valve", "mixer", "tub surround"],
  prerequisiteReasons: ["A tubful of water needs a drain to take it away."],
  card: {
    whatItIs:
      "This is a tub with a shower head above it and waterproof walls on three sides. The standard size is 1,524 by 762 mm (60 by 30 in).",
    purpose:
      "It provides for both bathing and showering in one space. Its mixing valve holds the temperature steady when another tap opens.",
    whereUsed:
      "It fits an alcove across the end of a full bathroom. The walls around it must be waterproof to at least 1.83 m (6 ft) above the floor.",
    inputs:
      "Position and turn it to fit the alcove, and check its fixture units. A tub counts as 2 with or without a shower, and drains through a 1½ in trap.",
    installation:
      "Level it on a support rail or mortar bed as its maker directs, and fasten its flange to the studs. Connect the waste and overflow to a trap just under the floor.",
    dependencies:
      "Unlike other fixtures, it goes in at rough-in, because the wall finish laps over its rim. Any outside wall behind it is insulated and sealed first.",
    connectedSystems:
      "With water and a bather it can weigh over 300 kg (660 lb). The large hole under its drain is closed against drafts and fire.",
    commonMistakes: [
      "Cutting a joist to make room for the trap.",
      "Leaving the tub unprotected while other trades stand in it.",
    ].join("\n"),
    inspectionPoints: [
      "Filled to the overflow and then drained, it shows no leak below.",
      "The valve's limit stop keeps the water at or below 49 °C (120 °F).",
    ].join("\n"),
  },
}

export const washerStandpipeText: ItemText = {
  synonyms: [
    "washing machine",
    "clothes washer",
    "laundry box",
    "washer hookup",
    "laundry drain",
    "outlet box",
  ],
  prerequisiteReasons: ["The washer pumps out water that must reach a drain."],
  card: {
    whatItIs:
      "The washer box is a recess in the wall holding hot and cold valves. The standpipe is the open, upright 2 in pipe below it that takes the drain hose.",
    purpose:
      "A washer pumps out faster than a small drain can accept. The tall pipe absorbs that surge, and its open top stops dirty water siphoning back.",
    whereUsed:
      "It goes in the wall behind the washing machine. The box is usually about 1.07 m (42 in) above the floor, so that the valves can be reached.",
    inputs:
      "Put it in a laundry wall, facing the machine, and review its fixture units. A household washer counts as 2 and needs a 2 in trap.",
    installation:
      "Make the standpipe 457 to 1,067 mm (18 to 42 in) tall above its trap. Fit water hammer arresters, small shock absorbers, because the washer's valves snap shut.",
    dependencies:
      "It is piped to the drains while the wall is open. Only its trim frame is added after the gypsum board.",
    connectedSystems:
      "The machine also needs the 20 A laundry circuit. A burst hose can flood the house, so upstairs laundries often get a drained pan.",
    commonMistakes: [
      "Taping the hose airtight into the pipe.",
      "Putting the trap below the floor, too far under the inlet.",
    ].join("\n"),
    inspectionPoints: [
      "A full pump-out does not overflow the standpipe.",
      "The valves are marked hot and cold and are held firmly in the box.",
    ].join("\n"),
  },
}
