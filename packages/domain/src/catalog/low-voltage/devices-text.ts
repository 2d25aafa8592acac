import type { ItemText } from "../types"

export const dataOutletText: ItemText = {
  synonyms: [
    "ethernet jack",
    "network socket",
    "RJ45",
    "keystone",
    "wall plate",
    "TV point",
    "phone jack",
    "data port",
  ],
  prerequisiteReasons: ["A jack does nothing without a cable behind it."],
  card: {
    whatItIs:
      "This is a wall plate with snap-in jacks for network and television cords. The eight-pin network jack is commonly called an RJ45.",
    purpose:
      "It gives the stiff cable in the wall a fixed, protected end. Wear falls on a cheap patch cord instead.",
    whereUsed:
      "It goes behind televisions and beside desks. It is set at the same height as nearby power outlets, about 400 mm (16 in) above the floor.",
    inputs:
      "Place it on a wall at the end of a data or coaxial run, facing the room. Keep it within about 1 m (3 ft) of a power outlet, since most devices need both.",
    installation:
      "Press each wire into its colour-coded slot with a punch-down tool. Follow one wiring pattern, T568A or T568B, throughout the house.",
    dependencies:
      "Its mounting bracket and cable go in at rough-in. Jacks and plate are fitted after the painting.",
    connectedSystems:
      "It may not share a box with 120 V wiring unless a divider separates them. In an outside wall, a sealed box replaces the usual open-backed bracket.",
    commonMistakes: [
      "Using a different wiring pattern at each end of a cable.",
      "Kinking the spare cable when pushing the plate home.",
    ].join("\n"),
    inspectionPoints: [
      "Its label matches the port in the media enclosure.",
      "A laptop plugged into it connects at full speed.",
    ].join("\n"),
  },
}

export const wirelessAccessPointText: ItemText = {
  synonyms: ["wifi", "wireless", "WAP", "AP", "hotspot", "mesh", "WLAN", "router"],
  prerequisiteReasons: ["One cable brings it both its data and its power."],
  card: {
    whatItIs:
      "An access point is a small radio unit that links wireless devices to the wired network. It looks much like a large smoke alarm.",
    purpose:
      "It puts the Wi-Fi signal where people are instead of inside a closet. Being wired, it is faster than a repeater that relays by radio.",
    whereUsed:
      "It works best on an open ceiling near the middle of a storey. One covers roughly 100 to 140 m² (1,100 to 1,500 ft²) of a wood-framed house.",
    inputs:
      "Place it so that no main room is more than about two walls away. The faster 5 GHz band fades sooner through walls than the 2.4 GHz band.",
    installation:
      "Fix its plate to the ceiling, plug in the data cable and twist the unit on. Give all the units one network name but different channels.",
    dependencies:
      "Its data cable must be in the ceiling before the gypsum board. It is set up once the internet service is live.",
    connectedSystems:
      "It draws about 10 to 20 W from the switch in the media enclosure. Metal ducts, mirrors and foil-faced insulation cast radio shadows.",
    commonMistakes: [
      "Hiding it behind a television or refrigerator.",
      "Plugging it into a switch that supplies no power.",
    ].join("\n"),
    inspectionPoints: [
      "The signal is about −67 dBm or stronger in each main room.",
      "A video call survives a walk from one end of the house to the other.",
    ].join("\n"),
  },
}

export const videoDoorbellText: ItemText = {
  synonyms: [
    "door bell",
    "doorbell camera",
    "chime",
    "intercom",
    "entry phone",
    "smart doorbell",
    "security camera",
  ],
  prerequisiteReasons: [
    "Its power and pictures travel over the network cable.",
    "It is positioned beside the door that it watches.",
  ],
  card: {
    whatItIs:
      "A video doorbell combines a push button, a camera, a microphone and a speaker. This one is powered through its data cable, while others use a 16 to 24 V transformer.",
    purpose:
      "It lets occupants see and speak to a visitor without opening the door. It can also record deliveries.",
    whereUsed:
      "It goes outside the main entrance on the latch side. A porch roof shields its lens from rain and glare.",
    inputs:
      "Place it on the wall by the front door, facing the approach. A height of about 1.2 m (48 in) shows both faces and parcels.",
    installation:
      "Mount it on a flat block so that the slope of the siding does not tilt it. Seal the top and sides of the base and leave the bottom open to drain.",
    dependencies:
      "The door's position and swing are settled before its cable is run. The unit is attached after the outside trim is painted.",
    connectedSystems:
      "It rings an indoor chime or a phone through the home network. Its cable has to get past the solid studs that frame the doorway.",
    commonMistakes: [
      "Aiming it at the street, so that every car sends an alert.",
      "Recording a neighbour's door or windows.",
    ].join("\n"),
    inspectionPoints: [
      "A press is heard throughout the house.",
      "A visitor's face is clear by day and at night.",
    ].join("\n"),
  },
}
