import type { ItemText } from "../types"

export const solarConduitText: ItemText = {
  synonyms: [
    "PV conduit",
    "EMT",
    "raceway",
    "solar ready",
    "DC wiring",
    "solar cable",
    "photovoltaic",
  ],
  prerequisiteReasons: ["Its lower end is set out from the panel that the solar power will feed."],
  card: {
    whatItIs:
      "This is a metal tube, commonly ¾ in size, from the roof down to the inverter's position. The array's wires are pulled through it later.",
    purpose:
      "Solar wires can carry up to 600 V of direct current (DC) in daylight. Metal protects them from nails and contains any arc inside the house.",
    whereUsed:
      "It rises through a wall and the attic to a flashed box under the array. Fitting it during construction avoids a pipe down the outside of the house.",
    inputs:
      "Place it near the future inverter and run it up to the top storey. Bends may total no more than 360° between boxes, or the wires will not pull.",
    installation:
      "Ream each cut end smooth and strap the tube at least every 3 m (10 ft). Keep it well below the roof deck, out of reach of roofing nails and firefighters' saws.",
    dependencies:
      "The service panel's location decides where it comes down. It goes in with the electrical rough-in, long before the modules arrive.",
    connectedSystems:
      "It is rigid, so it needs a path clear of ducts, stacks and headers. Household wiring and data cables may not share it.",
    commonMistakes: [
      "Using plastic conduit for DC wires inside the building.",
      "Leaving its top open, so that warm air rises and condenses in it.",
    ].join("\n"),
    inspectionPoints: [
      "Solar warning labels appear at least every 3 m (10 ft).",
      "Couplings are tight, so that the tube is grounded from end to end.",
    ].join("\n"),
  },
}

export const solarRackingText: ItemText = {
  synonyms: [
    "solar mounts",
    "PV rails",
    "roof mounts",
    "standoffs",
    "L-foot",
    "mounting system",
    "photovoltaic",
  ],
  prerequisiteReasons: ["Each mount's flashing slides under the finished shingles."],
  card: {
    whatItIs:
      "Racking is a set of aluminum rails on feet that are screwed into the roof framing. A flashing plate keeps rain out at each foot.",
    purpose:
      "It holds the modules down in wind and carries them under snow. It also leaves a gap of about 100 mm (4 in) for cooling air.",
    whereUsed:
      "It goes on the sunniest unshaded slope, ideally facing south in the United States. Firefighters need paths 914 mm (36 in) wide from the eave to the ridge.",
    inputs:
      "Draw the patch of roof that the array will cover. Each row of modules takes two rails, with feet about 1.2 m (4 ft) apart.",
    installation:
      "Find the centre of a truss or rafter, drill a pilot hole and fill it with sealant. Drive a stainless lag screw about 64 mm (2½ in) into the wood, then level the rails.",
    dependencies:
      "The shingles are complete and should have most of their life ahead. The modules are clamped on only after the mounts have been checked.",
    connectedSystems:
      "With modules it adds about 0.14 kPa (3 psf) to the roof structure. Every rail is bonded to the electrical ground.",
    commonMistakes: [
      "Screwing a foot into the sheathing alone.",
      "Putting all the feet on the same few trusses instead of staggering them.",
    ].join("\n"),
    inspectionPoints: [
      "From the attic, no screw has missed or split its member.",
      "The top edge of each flashing is under the shingle row above.",
    ].join("\n"),
  },
}

export const solarArrayText: ItemText = {
  synonyms: [
    "solar panels",
    "PV",
    "photovoltaic",
    "modules",
    "rooftop solar",
    "kWp",
    "string",
    "solar power",
  ],
  prerequisiteReasons: ["The modules are clamped to rails that hold them to the roof."],
  card: {
    whatItIs:
      "A solar array is a group of modules that turn sunlight into direct current (DC). A typical module makes 400 W in full sun and covers about 2 m² (21.5 ft²).",
    purpose:
      "It produces part of the home's electricity on site. Yearly energy is about the array's kW times peak sun hours times 365 times 0.8, so 6 kW at 4.5 hours gives 7,884 kWh.",
    whereUsed:
      "It needs a roof that is free of shade through the middle of the day. Daily sunshine averages the equal of 5.0 hours of full sun in Miami, 4.2 in Chicago and 2.9 in Fairbanks.",
    inputs:
      "Set the array size, the inverter size and the peak sun hours. Array kW divided by inverter kW must lie from 1.0 to 1.3, so 6 kW passes on a 5 kW inverter and fails on a 4 kW one. The yearly energy is shown for information and does not affect the result.",
    installation:
      "Clamp each module at its marked zones with a torque wrench, working in a fall harness. Plug the modules together in series and clip the leads up off the shingles.",
    dependencies:
      "The racking is fixed and grounded first. The leads stay unplugged from the inverter until wiring is complete, because a module is live whenever light hits it.",
    connectedSystems:
      "Its power travels down the solar conduit to the inverter. Plumbing vents must stay clear, and even their thin shadows cut its output.",
    commonMistakes: [
      "Mating connectors from different makers, which can overheat.",
      "Putting so many modules in series that they exceed 600 V on a cold morning.",
    ].join("\n"),
    inspectionPoints: [
      "The number and model of modules match the permit.",
      "The array stays at least 457 mm (18 in) below the ridge.",
    ].join("\n"),
  },
}

export const solarInverterText: ItemText = {
  synonyms: [
    "PV inverter",
    "string inverter",
    "microinverter",
    "hybrid inverter",
    "DC/AC ratio",
    "clipping",
    "grid tie",
  ],
  prerequisiteReasons: [
    "It has nothing to convert without modules.",
    "The wires from the roof need a protected route to it.",
  ],
  card: {
    whatItIs:
      "An inverter changes the array's direct current (DC) into 240 V alternating current (AC). It constantly adjusts to draw the most power from the modules.",
    purpose:
      "It makes solar power usable by the house and the grid. In a blackout it stops feeding the grid, which protects line workers.",
    whereUsed:
      "It hangs on a cool, shaded wall near the service panel. Some systems use a microinverter under each module instead.",
    inputs:
      "Choose its AC rating for the array size and sun hours, which it shares with a connected array. Above a DC/AC ratio of 1.3, too much midday power is cut off, or clipped. Below 1.0, you pay for capacity that is never used.",
    installation:
      "Bolt its bracket to studs and leave the cooling space that its manual shows. Measure the polarity and voltage of the roof wires before connecting them.",
    dependencies:
      "The array and its conduit come first. It may be left running only after the utility gives permission to operate.",
    connectedSystems:
      "The main breaker plus 125% of the inverter's current may not exceed 120% of the panel's bus rating. A 200 A panel with a 200 A main therefore accepts up to 7.68 kW.",
    commonMistakes: [
      "Mounting it in afternoon sun, where heat makes it cut its output.",
      "Expecting it to power the house in an outage without a battery.",
    ].join("\n"),
    inspectionPoints: [
      "Its breaker is at the opposite end of the bus from the main supply.",
      "Its display shows power being produced and no ground fault.",
    ].join("\n"),
  },
}

export const solarDisconnectText: ItemText = {
  synonyms: [
    "rapid shutdown",
    "RSD",
    "PV disconnect",
    "AC disconnect",
    "solar isolator",
    "safety switch",
    "firefighter switch",
  ],
  prerequisiteReasons: ["It works by cutting off and shutting down the inverter."],
  card: {
    whatItIs:
      "This is a lockable outdoor switch that separates the solar system from the house. It also triggers rapid shutdown, which lowers the voltage on the roof.",
    purpose:
      "Modules stay live in daylight even when the house's power is off. Within 30 seconds, shutdown brings wires more than 305 mm (1 ft) from the array down to 30 V, so that firefighters can work.",
    whereUsed:
      "It is mounted outside, usually right beside the electric meter. Emergency crews must reach it without a key or a ladder.",
    inputs:
      "Place it on the exterior wall near the meter, facing out. It is rated for at least 125% of the inverter's current, so a 5 kW inverter needs a 30 A switch.",
    installation:
      "Wire the utility's side to the shielded upper terminals and the inverter to the lower ones. Attach the red reflective rapid shutdown label within 914 mm (3 ft) of the handle.",
    dependencies:
      "It is wired in after the inverter is hung. The utility looks for it before approving the connection.",
    connectedSystems:
      "It lies in the circuit between the inverter and the service panel. Small electronic units under the modules carry out its shutdown signal.",
    commonMistakes: [
      "Pairing rooftop shutdown units with an inverter that they are not listed for.",
      "Assuming that it also turns off a home battery.",
    ].join("\n"),
    inspectionPoints: [
      "A timed test shows the voltage falling within the limit.",
      "A placard at the service shows where every power source is.",
    ].join("\n"),
  },
}
