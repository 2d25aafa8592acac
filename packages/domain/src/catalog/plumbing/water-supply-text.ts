import type { ItemText } from "../types"

export const mainShutoffValveText: ItemText = {
  synonyms: [
    "stopcock",
    "stop tap",
    "stop valve",
    "water shutoff",
    "shut-off",
    "isolation valve",
    "ball valve",
    "PRV",
  ],
  prerequisiteReasons: [
    "It is fitted to the end of the pipe from the street.",
    "It is set just above a floor, where people can reach it.",
  ],
  card: {
    whatItIs:
      "The main shutoff is the first valve on the water pipe inside the house. It is usually a ball valve that closes with a quarter turn.",
    purpose:
      "It stops the water in seconds when a pipe bursts. It also allows repairs without calling the utility to close the street valve.",
    whereUsed:
      "It sits near the point where the service enters, often in the utility room. The spot must be heated and easy to get to.",
    inputs:
      "Place it indoors, close to the end of the water service. If street pressure is above 552 kPa (80 psi), a real house needs a pressure-reducing valve beside it.",
    installation:
      "Use a full-bore valve the same size as the service pipe. Anchor the pipe on both sides so that turning the handle does not strain the joints.",
    dependencies:
      "The service line is flushed clean before the valve goes on. All the indoor supply piping starts from it.",
    connectedSystems:
      "Both the cold water pipes and the sprinkler riser are fed through it. Closing it therefore turns off the fire sprinklers as well.",
    commonMistakes: [
      "Burying it behind a cabinet or deep in the crawlspace.",
      "Mounting it so close to the wall that the handle cannot turn.",
    ].join("\n"),
    inspectionPoints: [
      "With the valve closed, the lowest tap stops running completely.",
      "A tag tells the occupants what it controls.",
    ].join("\n"),
  },
}

export const coldWaterPipeText: ItemText = {
  synonyms: [
    "water supply",
    "supply pipe",
    "PEX",
    "copper pipe",
    "potable water",
    "water line",
    "manifold",
    "cold feed",
  ],
  prerequisiteReasons: ["The piping needs a source that can be turned off."],
  card: {
    whatItIs:
      "Cold water pipes carry drinking water under pressure through the house. Most new ones are copper or PEX, a flexible plastic often coloured blue.",
    purpose:
      "They bring each fixture enough flow even when others are running. Normal pressure is 276 to 552 kPa (40 to 80 psi).",
    whereUsed:
      "They go to every sink, toilet, tub, washer and outdoor tap, and to the water heater. In freezing climates they stay on the warm side of the insulation.",
    inputs:
      "Draw the run from the main shutoff toward the fixtures. Mains are typically ¾ in and single-fixture branches ½ in. The drainage fixture unit check does not apply to supply pipes.",
    installation:
      "Support level runs of PEX every 810 mm (32 in), leaving a little slack for movement. End each sink and toilet branch with its own small stop valve.",
    dependencies:
      "It starts at the main shutoff and is run after the drains, which are harder to reroute. The hot pipes are then laid out alongside it.",
    connectedSystems:
      "Where it passes within 32 mm (1¼ in) of a stud's face, a steel plate guards it from screws. Metal piping is bonded to the electrical grounding system.",
    commonMistakes: [
      "Joining copper directly to galvanized steel, which corrodes.",
      "Storing PEX in sunlight, which makes it brittle.",
    ].join("\n"),
    inspectionPoints: [
      "Crimp rings pass the maker's gauge.",
      "Outdoor taps have vacuum breakers so that hose water cannot be sucked back.",
    ].join("\n"),
  },
}

export const hotWaterPipeText: ItemText = {
  synonyms: [
    "hot supply",
    "DHW",
    "domestic hot water",
    "PEX",
    "copper pipe",
    "hot line",
    "pipe lagging",
  ],
  prerequisiteReasons: ["Hot water is cold water that has passed through the heater."],
  card: {
    whatItIs:
      "Hot water pipes run from the water heater to the taps. They are often red PEX, rated for 82 °C (180 °F).",
    purpose:
      "They deliver hot water with as little waiting as possible. Every 15 m (50 ft) of ½ in PEX holds about 1.8 L (0.47 gal) that cools and is run to waste.",
    whereUsed:
      "They serve sinks, tubs, showers and the washer, but not toilets. At each fixture the hot pipe is on the left.",
    inputs:
      "Draw the shortest route from the heater's position to the fixtures. Beyond about 15 m (50 ft), designers consider a circulating pump or a second heater.",
    installation:
      "Use clips that let the pipe slide, because it lengthens each time it warms. Cover ¾ in and larger pipe, and any outside the heated space, with RSI 0.53 (R-3) foam sleeves.",
    dependencies:
      "It is roughed in with the cold piping, long before the heater arrives. A temporary loop joins hot to cold so that both can be tested together.",
    connectedSystems:
      "Heat lost from it adds to the water heater's electricity use. Keep it a little apart from the cold pipe so that drinking water stays cool.",
    commonMistakes: [
      "Crossing hot and cold at a shower valve.",
      "Oversizing the pipe, which makes the wait longer.",
    ].join("\n"),
    inspectionPoints: [
      "Insulation continues around bends and tees.",
      "The pipe moves through its holes without ticking as it heats.",
    ].join("\n"),
  },
}

export const waterHeaterText: ItemText = {
  synonyms: [
    "hot water tank",
    "cylinder",
    "boiler",
    "geyser",
    "immersion heater",
    "T&P valve",
    "DHW",
  ],
  prerequisiteReasons: [
    "The tank needs a supply to fill it.",
    "The heated water needs a way to the taps.",
  ],
  card: {
    whatItIs:
      "This is an insulated tank, commonly 190 L (50 gal), with two electric elements. Its relief valve opens at 99 °C (210 °F) or 1,034 kPa (150 psi).",
    purpose:
      "It stores enough hot water for showers and washing, usually at 49 °C (120 °F). The relief valve stops the tank from exploding if its thermostats fail.",
    whereUsed:
      "It stands in a utility room or closet, as near the bathrooms as possible. Where a leak could do damage, it sits in a drained pan.",
    inputs:
      "Place the tank and enter its nameplate load, typically 4,500 VA. That is 18.75 A at 240 V, treated as a continuous load and usually given a 30 A circuit.",
    installation:
      "Fit a shutoff on the cold inlet, plus an expansion tank if water cannot push back toward the street. Pipe the relief valve down at full size to within 150 mm (6 in) of the floor or a drain.",
    dependencies:
      "The cold and hot pipes are waiting for it at the finish stage. Fill it until a hot tap runs steadily before turning on the power.",
    connectedSystems:
      "A full tank weighs about 250 kg (550 lb), which the floor must carry. In earthquake regions it is strapped to the wall framing near its top and bottom.",
    commonMistakes: [
      "Switching on an empty tank, which burns out the upper element.",
      "Capping a relief valve because it drips.",
    ].join("\n"),
    inspectionPoints: [
      "The relief pipe has no valve, no uphill part and no threaded end.",
      "Both element covers can be reached for service.",
    ].join("\n"),
  },
}
