import type { ItemText } from "../types"

export const supplyTrunkDuctText: ItemText = {
  synonyms: ["ductwork", "ducting", "main duct", "trunk line", "plenum", "sheet metal", "air duct"],
  prerequisiteReasons: ["The trunk starts at the blower's outlet."],
  card: {
    whatItIs:
      "The supply trunk is the large main duct that leaves the air handler. It is made of round or rectangular sheet metal, or of rigid fibreglass board.",
    purpose:
      "It carries the air for many rooms and shares it among the branches. If it is too small, the air gets noisy and the blower struggles.",
    whereUsed:
      "It usually runs the length of the house under the floor, parallel to the girder. Where it must cross a beam, it drops below it.",
    inputs:
      "Choose a duct size for the airflow, which is the sum of its branches or a value that you type. Airflow divided by cross-section gives a speed that must not exceed 4.57 m/s (900 fpm). A 16×8 in trunk reaches that at 378 L/s (800 CFM).",
    installation:
      "Screw the sections together and brush mastic, a thick sealing paste, over every seam. Outside the insulated space, wrap it in at least RSI 1.4 (R-8) insulation.",
    dependencies:
      "The air handler fixes its starting point, and sloping drains get first choice of route. Branches are cut into it once it is hung.",
    connectedSystems:
      "It is the bulkiest service in the floor, so it clashes most often with girders and drains. Any air that it leaks into a vented crawlspace is heat thrown away.",
    commonMistakes: [
      "Sealing joints with cloth duct tape, which dries out and falls off.",
      "Taking a branch from the end cap, which starves the others.",
    ].join("\n"),
    inspectionPoints: [
      "Hangers carry it at least every 3 m (10 ft).",
      "It is at least 100 mm (4 in) clear of the ground.",
    ].join("\n"),
  },
}

export const ductRiserText: ItemText = {
  synonyms: [
    "vertical duct",
    "duct chase",
    "wall stack",
    "shaft",
    "ductwork",
    "ducting",
    "upstairs duct",
  ],
  prerequisiteReasons: ["The air that it lifts comes from the blower."],
  card: {
    whatItIs:
      "A duct riser is a vertical duct that passes from one storey to another. It stands in a framed shaft called a chase.",
    purpose:
      "It lets one air handler serve more than one floor. A single large riser has less friction and fewer joints than many small ones.",
    whereUsed:
      "It is tucked into a closet corner or beside the stair in taller houses. An ordinary 2×4 wall holds only a duct 83 mm (3¼ in) deep, enough for about one room.",
    inputs:
      "Set the storeys that it joins, its facing, its size and its airflow. It uses the trunk limit of 4.57 m/s (900 fpm), at which a 12 in round duct carries 333 L/s (706 CFM).",
    installation:
      "Frame matching openings in each floor and support the duct's weight at every level. Use curved elbows at the top and bottom so that the air turns smoothly.",
    dependencies:
      "It is fed by the air handler or a trunk. Its chase should be on the plans before the joists are laid out.",
    connectedSystems:
      "An open chase would act as a chimney in a fire, so it is fireblocked at each floor. It must miss beams, headers and bearing walls.",
    commonMistakes: [
      "Cutting a joist to make the openings line up.",
      "Running it in an outside wall in place of the insulation.",
    ].join("\n"),
    inspectionPoints: [
      "Joints are sealed before the chase is closed.",
      "The top of the chase is capped airtight below the attic.",
    ].join("\n"),
  },
}

export const supplyBranchDuctText: ItemText = {
  synonyms: [
    "flex duct",
    "runout",
    "run-out",
    "takeoff",
    "branch run",
    "ductwork",
    "ducting",
    "air duct",
  ],
  prerequisiteReasons: ["A branch draws its air from the trunk."],
  card: {
    whatItIs:
      "A supply branch is the small duct from the trunk to one register. It is usually round metal or insulated flexible duct, in sizes from 5 in to 8 in.",
    purpose:
      "It delivers one room's share of heated or cooled air. Its air moves more slowly than the trunk's, because noise here is heard in the room.",
    whereUsed:
      "Branches run between or below the joists toward the outside walls. A large room needs two or more.",
    inputs:
      "Choose a size for the airflow, which comes from the area served unless you type it. The 5.1 L/s per m² (1 CFM per ft²) used here is a rule of thumb, and real designs calculate each room's heat loss and gain. Speed is limited to 3.05 m/s (600 fpm), so a 6 in duct carries up to 55 L/s (117 CFM).",
    installation:
      "Fit a collar with a damper, an adjustable flap, where it leaves the trunk. Pull flexible duct tight and hang it on wide straps no more than 1.2 m (4 ft) apart.",
    dependencies:
      "The trunk has to be hung before its collar can be cut in. The branch ends in a metal fitting called a boot, which later takes the register.",
    connectedSystems:
      "Its airflow adds to the total in the trunk that feeds it. It shares joist spaces with drains, which cannot move out of its way.",
    commonMistakes: [
      "Leaving spare flexible duct in loops, which can halve the airflow.",
      "Squashing it to squeeze past a pipe.",
      "Oversizing it until the air moves at under half the limit, which wastes space and material.",
    ].join("\n"),
    inspectionPoints: [
      "The inner liner is sealed and clamped at both ends.",
      "Bends are no tighter in radius than the duct's own diameter.",
    ].join("\n"),
  },
}

export const returnDuctText: ItemText = {
  synonyms: [
    "return air",
    "cold air return",
    "return grille",
    "return vent",
    "filter grille",
    "intake",
    "ductwork",
    "ducting",
  ],
  prerequisiteReasons: ["It leads room air back to the blower's inlet."],
  card: {
    whatItIs:
      "The return is a large grille and duct that take room air back to the air handler. It works under suction, so its leaks pull air in.",
    purpose:
      "The blower can only supply as much air as it gets back. A starved return cuts airflow to every room and can freeze the cooling coil.",
    whereUsed:
      "Most houses have a central grille in the hall of each storey. Return air is not taken from bathrooms or garages, or from near the range.",
    inputs:
      "Size it for the system's whole airflow. The check uses the trunk limit of 4.57 m/s (900 fpm), but designers keep real returns below about 3.56 m/s (700 fpm) for quiet.",
    installation:
      "Build it from sealed duct all the way, with a bend or two to muffle the blower. Choose a grille large enough to keep the air at its face below 2.54 m/s (500 fpm).",
    dependencies:
      "It is fitted to the air handler together with the filter rack. Its opening stays covered until the dusty work is over.",
    connectedSystems:
      "Closed bedrooms need transfer grilles or short jumper ducts to reach it. A leak in the crawlspace draws damp, musty air into the house.",
    commonMistakes: [
      "Using a bare joist space as the duct.",
      "Putting the grille where a sofa will cover it.",
    ].join("\n"),
    inspectionPoints: [
      "All the returning air passes through the filter, with no gap around it.",
      "The grille does not whistle at full fan speed.",
    ].join("\n"),
  },
}

export const supplyRegisterText: ItemText = {
  synonyms: ["air vent", "diffuser", "grille", "floor vent", "heat vent", "air outlet", "boot"],
  prerequisiteReasons: ["It only covers the end of a duct that brings the air."],
  card: {
    whatItIs:
      "A register is the slotted cover where supply air enters a room. Unlike a plain grille, it has a built-in shutter.",
    purpose:
      "Its vanes throw the air so that it mixes through the room without blowing on people. A good pattern removes the chill beside windows.",
    whereUsed:
      "Floor registers under windows suit cold climates. Ceiling registers suit slab houses and places where cooling matters most.",
    inputs:
      "Place it inside the room that it serves and choose its facing. That room's area is shared among its registers to give each branch duct its airflow.",
    installation:
      "Seal the duct's boot to the subfloor or ceiling board, then fit the register into it. A common 100 by 300 mm (4 by 12 in) size handles about 47 L/s (100 CFM).",
    dependencies:
      "The branch duct fixes its position long before it arrives. It goes in after the flooring and paint.",
    connectedSystems:
      "Cabinets, door swings and furniture must leave it clear. Smoke alarms are kept 914 mm (3 ft) away so that its draft does not blow smoke past them.",
    commonMistakes: [
      "Shutting many registers to save energy, which raises duct pressure and leakage.",
      "Laying flooring over the boot and losing it.",
    ].join("\n"),
    inspectionPoints: [
      "The boot is free of sawdust and offcuts.",
      "The shutter moves freely and air flows without a rattle.",
    ].join("\n"),
  },
}
