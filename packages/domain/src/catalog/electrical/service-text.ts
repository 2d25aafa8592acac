import type { ItemText } from "../types"

export const meterBaseText: ItemText = {
  synonyms: [
    "electric meter",
    "meter socket",
    "meter box",
    "meter main",
    "service entrance",
    "main disconnect",
    "utility power",
    "mains",
  ],
  prerequisiteReasons: ["The enclosure is screwed to a solid outside wall."],
  card: {
    whatItIs:
      "The meter base is the outdoor socket where the utility's wires end and its meter plugs in. Beside it, the service disconnect is one switch that cuts all utility power to the house.",
    purpose:
      "The meter records the energy used, in kilowatt-hours. The outdoor disconnect lets firefighters shut off power without going inside.",
    whereUsed:
      "It hangs on the outside wall nearest the utility's pole or buried cable. Most utilities want the meter's centre 1.2 to 1.8 m (4 to 6 ft) above the ground.",
    inputs:
      "Choose its spot on an exterior wall and face it outward. A typical new house has a 200 A service at 120/240 V.",
    installation:
      "Bolt the enclosure to framing and bring in two hot wires and a neutral. Tighten the terminals with a torque wrench to the value on the label.",
    dependencies:
      "The wall is sheathed and the utility approves the position first. The meter itself is plugged in only after the service passes inspection.",
    connectedSystems:
      "It feeds the panel, and the wire from the ground rods lands here. Neutral and ground are joined at this disconnect and nowhere after it.",
    commonMistakes: [
      "Forgetting that the utility's side stays live with the disconnect off.",
      "Leaving no slip joint in a buried conduit, so settling soil pulls the box off the wall.",
    ].join("\n"),
    inspectionPoints: [
      "The disconnect is labelled and easy to reach.",
      "The main bonding jumper, which links neutral to the metal case, is fitted.",
    ].join("\n"),
  },
}

export const servicePanelText: ItemText = {
  synonyms: [
    "breaker box",
    "breaker panel",
    "load center",
    "load centre",
    "fuse box",
    "consumer unit",
    "distribution board",
    "panelboard",
  ],
  prerequisiteReasons: [
    "The panel gets its power through the meter.",
    "Breakers are ruined if rain reaches them.",
  ],
  card: {
    whatItIs:
      "The service panel is a steel cabinet holding a breaker for each circuit. Inside are two live metal strips called bus bars, with 120 V from either one to neutral and 240 V between the two.",
    purpose:
      "It divides the incoming power among the circuits. Each breaker trips before too much current can overheat its wire.",
    whereUsed:
      "It goes in a utility room, garage or hall close to the meter. It is not allowed in a bathroom or clothes closet.",
    inputs:
      "Pick a 100, 150 or 200 A rating for the floor area, small-appliance circuits, appliances, heating and cooling. The check adds 33 VA per m² (3 VA per ft²), 1,500 VA for each kitchen and laundry circuit, and the appliances, where VA means volts times amps. It counts the first 10,000 VA in full and the rest at 40%, adds the larger of heating or cooling, and divides by 240 V.",
    installation:
      "Mount it so that no breaker handle is higher than 2.0 m (6 ft 7 in). Because the main disconnect is outdoors, keep neutral and ground wires on separate bars in this panel.",
    dependencies:
      "It is hung once the meter base is set and the roof keeps the rain out. Every circuit is then run back to it.",
    connectedSystems:
      "Heat pump, water heater, range and EV charger make up most of its load. Solar power feeds in here too, but never reduces the calculated load.",
    commonMistakes: [
      "Fitting breakers of a type that the panel's label does not list.",
      "Clamping two neutral wires under one screw.",
      "Running a pipe or duct directly above the cabinet.",
    ].join("\n"),
    inspectionPoints: [
      "Clear working space is 914 mm (36 in) deep, 762 mm (30 in) wide and 1.98 m (6 ft 6 in) high.",
      "The directory names every circuit, and unused openings are closed.",
    ].join("\n"),
  },
}

export const groundingElectrodeText: ItemText = {
  synonyms: [
    "ground rod",
    "earth rod",
    "earthing",
    "earth stake",
    "grounding",
    "bonding",
    "ufer",
    "GEC",
  ],
  prerequisiteReasons: ["The grounding wire has to end at the service equipment."],
  card: {
    whatItIs:
      "Ground rods are copper-coated steel rods, 2.44 m (8 ft) long, driven into the earth and wired to the service. Bonding means joining the house's metal piping and cases to the same point.",
    purpose:
      "The rods give lightning and line surges a path into the earth. Bonding is what lets a fault trip a breaker, because soil alone carries too little current.",
    whereUsed:
      "Rods go just outside the foundation, near the meter. In a new house, 6.1 m (20 ft) or more of steel bar in a footing that touches the soil must be connected as well.",
    inputs:
      "Tap a spot in the soil close to the meter base. Electricians normally drive two rods at least 1.83 m (6 ft) apart, since a single rod must test at 25 ohms or less.",
    installation:
      "Drive each rod to its full depth and attach the wire with a clamp listed for burial. Run 6 AWG copper from the rods to the service disconnect in one piece.",
    dependencies:
      "The meter base goes up first, and buried pipes are located before driving. Grounding is complete before the utility turns the power on.",
    connectedSystems:
      "The internet provider's entry box is bonded to this same system. So are metal water pipes and the frames of the solar array.",
    commonMistakes: [
      "Cutting a rod short when it hits rock.",
      "Giving another system its own rod without bonding the two together.",
    ].join("\n"),
    inspectionPoints: [
      "Clamps are tight and left uncovered for the inspector.",
      "The wire is fastened to the wall and protected where it could be struck.",
    ].join("\n"),
  },
}
