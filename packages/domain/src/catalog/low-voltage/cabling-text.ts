import type { ItemText } from "../types"

export const dataCableText: ItemText = {
  synonyms: [
    "ethernet",
    "network cable",
    "LAN",
    "cat6",
    "cat5e",
    "twisted pair",
    "UTP",
    "PoE",
    "internet wiring",
  ],
  prerequisiteReasons: ["Every run starts at the central cabinet."],
  card: {
    whatItIs:
      "Category 6 cable holds four twisted pairs of thin copper wire. The twists cancel out electrical interference.",
    purpose:
      "It gives a steady network link of 1 gigabit per second or more. It can also deliver low-voltage power, known as Power over Ethernet.",
    whereUsed:
      "A separate run goes to each desk, television, access point and doorbell. Runs are never chained from room to room.",
    inputs:
      "Draw it from the media enclosure to one device. The fixed cable may be up to 90 m (295 ft) long.",
    installation:
      "Pull with no more than 110 N (25 lb) and keep bends wider than 25 mm (1 in) in radius. Hold it with loose hooks or straps that do not dent the jacket.",
    dependencies:
      "It is pulled from the mounted enclosure after the electrician has finished. That way it can be kept clear of the power cables.",
    connectedSystems:
      "Keep it about 200 mm (8 in) from parallel power wiring and cross at right angles. It gets its own holes through the studs.",
    commonMistakes: [
      "Buying copper-clad aluminum cable, which overheats when it carries power.",
      "Untwisting more than 13 mm (½ in) of a pair at the jack.",
    ].join("\n"),
    inspectionPoints: [
      "A tester shows all eight wires in the right order.",
      "The jacket has an in-wall fire rating such as CM or CMR.",
    ].join("\n"),
  },
}

export const coaxialCableText: ItemText = {
  synonyms: [
    "coax",
    "RG6",
    "TV cable",
    "aerial cable",
    "antenna",
    "satellite",
    "cable TV",
    "F connector",
  ],
  prerequisiteReasons: ["The splitter that feeds it is in the central cabinet."],
  card: {
    whatItIs:
      "RG-6 coaxial cable has one centre wire inside foam insulation and a metal shield. It is a 75 ohm cable about 7 mm (0.27 in) thick.",
    purpose:
      "It carries radio-frequency signals from an antenna, a dish or a cable provider. The shield keeps outside signals from leaking in.",
    whereUsed:
      "It runs to each likely television position and to a cable modem. A spare run to the attic allows for an antenna.",
    inputs:
      "Draw one run from the media enclosure to each TV outlet. Shorter is better, as 30 m (100 ft) loses about three quarters of the signal power on the highest cable channels.",
    installation:
      "Keep bends to a radius of 75 mm (3 in) or more, because a crushed core reflects the signal. Strip the ends with a coax tool and fit compression connectors.",
    dependencies:
      "The enclosure is mounted first, and the cable goes in alongside the data runs. Its ends are coiled and bagged until the walls are painted.",
    connectedSystems:
      "Its shield is grounded where the provider's line enters the house. It often shares a wall plate with a data jack.",
    commonMistakes: [
      "Chaining splitters, each of which at least halves the signal.",
      "Letting a strand of shield touch the centre wire.",
    ].join("\n"),
    inspectionPoints: [
      "A meter shows no short between centre and shield.",
      "Unused splitter ports have terminating caps.",
    ].join("\n"),
  },
}
