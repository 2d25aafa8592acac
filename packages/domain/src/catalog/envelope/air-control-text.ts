import type { ItemText } from "../types"

export const airSealingText: ItemText = {
  synonyms: [
    "draft proofing",
    "draught proofing",
    "caulk",
    "caulking",
    "spray foam",
    "air barrier",
    "airtightness",
    "weatherization",
  ],
  prerequisiteReasons: [
    "Sealing must wait until the trades have made all their holes and been approved.",
  ],
  card: {
    whatItIs:
      "Air sealing closes the cracks in the shell with caulk, foam, tape and gaskets. Together with the sheet materials, it forms one continuous air barrier.",
    purpose:
      "Leaking air can account for a quarter or more of the heating bill. It also carries moisture into walls, where it condenses.",
    whereUsed:
      "The main leaks are at sills, rim joists, top plates and the gaps around windows. High and low leaks matter most, because rising warm air drives them.",
    inputs:
      "Draw it along the exterior walls. Use caulk for cracks up to 6 mm (¼ in), foam for gaps up to about 50 mm (2 in), and solid board for anything larger.",
    installation:
      "Close the big holes first, such as chases and the space behind tubs. Then run unbroken beads along clean, dry joints in the framing.",
    dependencies:
      "It fits in the short gap between the rough-in inspection and the insulation. Its success is measured later by the blower door.",
    connectedSystems:
      "A tight house needs a fan to supply its fresh air. It can also use a smaller heat pump.",
    commonMistakes: [
      "Stuffing cracks with fibreglass, which only filters the draft.",
      "Forgetting the tops of interior walls, which open into the attic.",
    ].join("\n"),
    inspectionPoints: [
      "The barrier can be traced around a section drawing without lifting the pencil.",
      "Cable holes in outside-wall boxes are sealed.",
    ].join("\n"),
  },
}

export const blowerDoorTestText: ItemText = {
  synonyms: [
    "airtightness test",
    "air leakage test",
    "ACH50",
    "pressure test",
    "infiltration",
    "air permeability",
    "energy audit",
  ],
  prerequisiteReasons: [
    "The walls and ceilings must be closed before they can hold pressure.",
    "The fan is mounted in an outside doorway.",
  ],
  card: {
    whatItIs:
      "A blower door is a calibrated fan in a fabric panel that fills a doorway. It holds the house 50 Pa (0.2 in of water) below outdoor pressure.",
    purpose:
      "All the air that the fan blows out must be leaking in somewhere. The test turns that into a number: air changes per hour, or ACH50.",
    whereUsed:
      "Energy codes require it for new houses. The usual limit is 5 air changes per hour in zones 1 and 2, and 3 in zones 3 to 8.",
    inputs:
      "Place the marker at an exterior door. A house of 300 m³ (10,600 ft³) meets 3 air changes per hour if the fan moves no more than 250 L/s (530 CFM).",
    installation:
      "Shut the windows, open the interior doors and turn off every fan. With the house under suction, hunt for leaks with a smoke pencil or a thermal camera.",
    dependencies:
      "The gypsum board and outside doors must be complete. An extra, earlier test finds leaks while they are still easy to reach.",
    connectedSystems:
      "Plumbing traps are filled first, or the fan will pull in sewer gas. The result grades the work of every trade that cut a hole in the shell.",
    commonMistakes: [
      "Taping over real leaks to get a better number.",
      "Testing in gusty wind, which upsets the readings.",
    ].join("\n"),
    inspectionPoints: [
      "The signed report gives the house volume, fan flow and result.",
      "The gauge's calibration is in date.",
    ].join("\n"),
  },
}
