import type { ItemText } from "../types"

export const alarmCableText: ItemText = {
  synonyms: [
    "14/3",
    "three-wire",
    "interconnect",
    "smoke alarm wiring",
    "smoke detector wire",
    "hardwired",
    "interlink",
  ],
  prerequisiteReasons: ["The alarms draw their main power from a house circuit."],
  card: {
    whatItIs:
      "This cable has black, white and red insulated wires plus a bare ground. Black and white supply 120 V, and red carries the signal between alarms.",
    purpose:
      "It makes every alarm sound when any one detects danger. Someone asleep upstairs is then woken by a fire starting far below.",
    whereUsed:
      "It runs above the ceilings from one alarm box to the next, through all storeys. Listed wireless alarms are an accepted alternative to the red wire.",
    inputs:
      "Draw it from a branch circuit past each alarm position. On a 15 A circuit it is 14/3 cable, meaning three 14 AWG wires and a ground.",
    installation:
      "Feed the first box with ordinary two-wire cable and continue from there with three-wire. Splice each box with short tails so that unplugging one alarm does not break the chain.",
    dependencies:
      "It is pulled with the branch circuits while the ceilings are open. The alarms are plugged into it months later.",
    connectedSystems:
      "Sharing a circuit with everyday lights means that a tripped breaker gets noticed. One chain may usually link up to 18 devices, of which 12 can be smoke alarms.",
    commonMistakes: [
      "Feeding it through a wall switch or dimmer.",
      "Connecting the red signal wire to 120 V, which destroys the alarms.",
    ].join("\n"),
    inspectionPoints: [
      "The red wire is continuous from the first box to the last.",
      "All the linked alarms are on the same breaker.",
    ].join("\n"),
  },
}

export const smokeAlarmText: ItemText = {
  synonyms: [
    "smoke detector",
    "fire alarm",
    "fire detector",
    "photoelectric",
    "ionization",
    "ionisation",
  ],
  prerequisiteReasons: ["It needs house power and a link to the other alarms."],
  card: {
    whatItIs:
      "A smoke alarm combines a smoke sensor with an 85 decibel horn. It runs on house power and has a battery for outages.",
    purpose:
      "Sleeping people do not smell smoke, and a room fire can become deadly in about three minutes. The alarm wakes them while there is still a way out.",
    whereUsed:
      "One goes in each bedroom, one outside each sleeping area and at least one on every storey. Basements count as a storey, but crawlspaces do not.",
    inputs:
      "Place it on the ceiling, at least 914 mm (3 ft) from the door of a bathroom with a tub or shower. A photoelectric model, which senses smoke with light, stays at least 1.83 m (6 ft) from the range. An ionization model reacts more to cooking and needs 6.1 m (20 ft), or 3 m (10 ft) if it has a hush button.",
    installation:
      "Screw its base to the ceiling box, plug in the connector and twist the alarm on. On a wall, its top must be within 300 mm (12 in) of the ceiling.",
    dependencies:
      "Its interconnect cable is roughed in first. The alarm is fitted after sanding and painting, since dust fouls the sensor.",
    connectedSystems:
      "It sounds together with the other smoke and carbon monoxide alarms. It usually reacts well before a sprinkler, which needs heat.",
    commonMistakes: [
      "Leaving the plastic dust cover on.",
      "Mounting it in the draft of a ceiling fan.",
    ].join("\n"),
    inspectionPoints: [
      "The power light is on and the battery tab has been pulled.",
      "The date on its back is less than 10 years old.",
    ].join("\n"),
  },
}

export const carbonMonoxideAlarmText: ItemText = {
  synonyms: [
    "CO alarm",
    "CO detector",
    "carbon monoxide detector",
    "gas alarm",
    "combination alarm",
  ],
  prerequisiteReasons: ["The cable powers it and carries its warning through the house."],
  card: {
    whatItIs:
      "This alarm senses carbon monoxide, a poisonous gas made by burning fuel. It beeps in groups of four, while a smoke alarm beeps in threes.",
    purpose:
      "The gas has no colour or smell, and its first effects feel like flu. The alarm sounds before a healthy adult is too confused to leave.",
    whereUsed:
      "It is required outside the bedrooms when a house has a fuel-burning appliance or an attached garage that opens into it. An all-electric house may be exempt, but a generator run in a power cut is reason to have one.",
    inputs:
      "Place it in the hall just outside each group of bedrooms. At 400 parts per million of the gas, a listed alarm must sound within 4 to 15 minutes.",
    installation:
      "Mount it on the ceiling or wall as its instructions show, since the gas mixes evenly with air. Keep it out of steamy rooms and away from open windows.",
    dependencies:
      "It plugs into the interconnect cable at the finish stage. It must be a model that is listed to work with the smoke alarms on that cable.",
    connectedSystems:
      "Strong exhaust fans can pull fumes in from a garage or down a chimney. Air sealing between the garage and the house is the first defence.",
    commonMistakes: [
      "Assuming that an ordinary smoke alarm detects this gas.",
      "Keeping it past its end-of-life date, usually 7 to 10 years.",
    ].join("\n"),
    inspectionPoints: [
      "Its label shows the UL 2034 standard.",
      "It can be heard in every nearby bedroom.",
    ].join("\n"),
  },
}

export const waterflowAlarmText: ItemText = {
  synonyms: ["flow switch", "sprinkler bell", "fire bell", "horn strobe", "water flow", "gong"],
  prerequisiteReasons: [
    "Its switch senses water moving through the riser.",
    "It needs wiring to sound the alarms in the house.",
  ],
  card: {
    whatItIs:
      "A waterflow alarm is a paddle switch inside the sprinkler riser, wired to a bell. Moving water pushes the paddle and closes the switch.",
    purpose:
      "It announces that a sprinkler has opened. An outside bell alerts neighbours when nobody is home, which limits both fire and water damage.",
    whereUsed:
      "The switch sits on the riser above the check valve, and the bell goes on a wall facing the street. Many towns require one even where the national rules do not.",
    inputs:
      "Place it at the sprinkler riser and choose its facing. A residential switch trips at about 15 to 38 L/min (4 to 10 gal/min), less than the flow of one head.",
    installation:
      "Fit the switch with its arrow along the flow and make sure that the paddle swings freely. Set a short delay so that pressure surges in the street do not ring it.",
    dependencies:
      "The riser and the alarm cable both have to be ready. The sprinkler fitter mounts it and the electrician wires it.",
    connectedSystems:
      "A listed relay module lets it trigger the smoke alarms. It can also signal a monitoring company.",
    commonMistakes: [
      "Fitting it ahead of the household branch, so that a shower rings the bell.",
      "Wiring it straight to the interconnect wire without the module.",
    ].join("\n"),
    inspectionPoints: [
      "Opening the riser's test valve rings the bell, typically within 90 seconds.",
      "The switch resets itself when the flow stops.",
    ].join("\n"),
  },
}
