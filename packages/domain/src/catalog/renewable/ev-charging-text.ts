import type { ItemText } from "../types"

export const evCircuitText: ItemText = {
  synonyms: [
    "car charger wiring",
    "electric vehicle circuit",
    "EV ready",
    "NEMA 14-50",
    "EVSE circuit",
    "40 amp",
    "240 volt",
  ],
  prerequisiteReasons: ["It needs its own double breaker and spare capacity in the panel."],
  card: {
    whatItIs:
      "This is a 240 V circuit that serves one vehicle charger and nothing else. A common one has a 40 A breaker and 8 AWG copper wire.",
    purpose:
      "A car draws full current for hours, which heats wires and terminals more than brief loads do. The circuit is therefore rated at 125% of the charging current.",
    whereUsed:
      "It runs from the panel to the garage or the wall beside the driveway. Some local codes require one in every new house.",
    inputs:
      "Pick the breaker and wire for the connected charger plus any other load. At 80% of its rating, a 40 A circuit carries exactly the 7,680 VA of a 32 A charger. A 40 A charger needs a 50 A breaker, and a 48 A charger needs 60 A.",
    installation:
      "Run it without splices, in conduit wherever it is exposed to knocks or weather. Torque every terminal to its marked value, as a loose one will overheat overnight.",
    dependencies:
      "Check the panel's service load before adding it. Running it while the walls are open costs a fraction of doing so later.",
    connectedSystems:
      "It is often the load that pushes a house from a 150 A to a 200 A service. A load management device can pause charging when the house is busy.",
    commonMistakes: [
      "Using 6 AWG house cable, which is good for only 55 A, for a 48 A charger.",
      "Ending it in a light-duty range outlet that melts under daily charging.",
    ].join("\n"),
    inspectionPoints: [
      "Nothing else is connected to the circuit.",
      "Any charging receptacle has ground-fault protection.",
    ].join("\n"),
  },
}

export const evChargerText: ItemText = {
  synonyms: [
    "EVSE",
    "car charger",
    "electric vehicle",
    "wallbox",
    "charging station",
    "charge point",
    "wall connector",
  ],
  prerequisiteReasons: ["It draws more power than any shared circuit can give."],
  card: {
    whatItIs:
      "A Level 2 charger is a wall unit with a cord that supplies 240 V to an electric car. It tells the car how much current it may take, and the car converts that power for its battery.",
    purpose:
      "At 32 A it adds about 40 km (25 miles) of range per hour, roughly five times what a wall outlet gives. Its plug stays dead until it is seated in the car.",
    whereUsed:
      "It hangs beside the parking space, indoors or out. Its cord, at most 7.6 m (25 ft) long, should reach the car without crossing a path.",
    inputs:
      "Place it facing the driveway and choose its rating. A 32 A unit is a load of 7,680 VA, a 40 A unit 9,600 VA and a 48 A unit 11,520 VA.",
    installation:
      "Screw it to framing about 1.2 m (4 ft) above the ground, with the cable entering from below if outdoors. Set its maximum current to 80% of the breaker's rating.",
    dependencies:
      "Its dedicated circuit is roughed in first. The unit is mounted when the siding or wall finish is complete.",
    connectedSystems:
      "Its rating counts among the fixed appliances in the service load. A timer can move charging to sunny hours or to cheap night rates.",
    commonMistakes: [
      "Leaving it at its factory maximum on a smaller circuit.",
      "Hanging an indoor-only model in the rain.",
    ].join("\n"),
    inspectionPoints: [
      "The current setting is recorded on its label.",
      "A test charge runs without tripping the breaker or heating the terminals.",
    ].join("\n"),
  },
}
