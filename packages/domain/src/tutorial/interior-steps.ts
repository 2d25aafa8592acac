import type { TutorialStep } from "./types"

/** From the first pipe to the final inspection. */
export const interiorSteps: readonly TutorialStep[] = [
  {
    number: 8,
    title: "Plumbing",
    summary: "Drains must run downhill and cannot dodge, so the plumber picks a route first.",
    disciplineId: "plumbing",
    view: "xray",
    whatIsBuilt:
      "Three sets of pipes: supply pipes bring water in, drains take it away, and vents let air in behind it. Each drain is sized in fixture units, a score for how much its sinks, tubs and toilets discharge.",
    whyNow:
      "The walls are dry but still open inside, a stage called rough-in. Drains go first because they work by gravity and cannot climb over anything. The fixtures appear now so that the pipes can be sized. Real ones are set after the floors.",
    whoDoesIt: "A licensed plumber, who comes once for the pipes and again for the fixtures.",
    inspectionPoints: [
      "Drains fall steadily and never get narrower on the way to the sewer.",
      "Every fixture has a vented trap, the bend of water that keeps sewer gas out.",
      "The pipes hold a water or air test before anything covers them.",
    ],
  },
  {
    number: 9,
    title: "HVAC",
    summary: "Heating and cooling ducts are bulky, so they go in after drains and before wires.",
    disciplineId: "hvac",
    view: "xray",
    whatIsBuilt:
      "Heating, ventilation and air conditioning. A heat pump outside moves heat in or out, an air handler blows air through ducts to each room, and exhaust fans remove damp air.",
    whyNow:
      "Ducts can turn to miss a drain, but they need more room than anything else in the frame, and each bend costs airflow. A duct that is too small makes the air rush and whistle.",
    whoDoesIt:
      "A mechanical contractor sizes the system. Sheet-metal workers hang the ducts, and a certified technician handles the refrigerant.",
    inspectionPoints: [
      "Duct joints are sealed, and no duct is crushed or sagging.",
      "No beam, joist or truss has been cut to make room.",
      "Bath fans and the dryer vent end outdoors, never in the attic or crawlspace.",
    ],
  },
  {
    number: 10,
    title: "Electrical",
    summary: "Cable bends around pipes and ducts, so it follows them and powers their equipment.",
    disciplineId: "electrical",
    view: "xray",
    whatIsBuilt:
      "Power enters through the meter and is divided at the service panel into circuits. Each has a breaker that switches off before its wire overheats. A car charger and a conduit for the solar panels go in too.",
    whyNow:
      "Cable is the easiest thing to reroute, and the easiest for another trade's saw or torch to damage. By now the water heater and heat pump have their places, so the electrician knows every load.",
    whoDoesIt: "A licensed electrician. The power company connects the meter after inspection.",
    inspectionPoints: [
      "Each breaker matches the size of the wire that it protects.",
      "Cables sit deep in the studs or behind steel plates, out of reach of screws.",
      "The panel is grounded, and outlets near water have ground-fault protection.",
    ],
  },
  {
    number: 11,
    title: "Fire and Life Safety",
    summary: "Sprinklers need water and alarms need power, and both need the walls still open.",
    disciplineId: "fireProtection",
    view: "xray",
    whatIsBuilt:
      "Smoke and carbon monoxide alarms wake people up, and sprinklers hold a fire back while they leave. Only a sprinkler that gets hot opens. Holes between storeys are sealed against flame and smoke.",
    whyNow:
      "Sprinklers draw on the plumber's water supply and alarms on the electrician's circuits. Those trades also drilled holes through the frame, and each would act as a chimney if it stayed open.",
    whoDoesIt:
      "A sprinkler fitter or plumber runs the pipe, and the electrician wires the alarms. The fire marshal may inspect as well.",
    inspectionPoints: [
      "A smoke alarm is in each bedroom, outside the bedrooms and on every storey, all linked together.",
      "No beam, light or fan blocks a sprinkler's spray, and its pipes cannot freeze.",
      "Gaps around pipes, ducts and cables are sealed at each floor and ceiling.",
    ],
  },
  {
    number: 12,
    title: "Communications",
    summary: "Data cable is the most delicate, so it goes in last, just before the walls close.",
    disciplineId: "lowVoltage",
    view: "xray",
    whatIsBuilt:
      "The provider's line ends at a box on the outside wall. From a cabinet indoors, a separate cable runs to each data outlet, Wi-Fi access point and the doorbell.",
    whyNow:
      "A kink or a nearby power cable can spoil the signal. Going last lets the installer see where the power runs and keep clear of it, with nobody left to drill through the work.",
    whoDoesIt: "A low-voltage technician. The internet provider brings its line to the house.",
    inspectionPoints: [
      "Data cables keep their distance from power cables, and cross them at right angles.",
      "Bends are gentle, and no staple crushes a cable.",
      "Each cable is labelled and tested, and its holes are sealed, before the walls close.",
    ],
  },
  {
    number: 13,
    title: "Finishes",
    summary: "Only when the hidden work has passed inspection are the walls filled and closed.",
    disciplineId: "architectural",
    view: "cutaway",
    whatIsBuilt:
      "Insulation fills the frame and gypsum board covers it. Doors, paint, cabinets and flooring follow. Outside come the solar panels, with an inverter that turns their output into household power, and the driveway.",
    whyNow:
      "Gypsum board hides every pipe and wire, so the rough-in inspection comes first. After that, messy work goes before delicate work, and the driveway waits until the heavy trucks have gone.",
    whoDoesIt:
      "Insulators, drywall crews, finish carpenters, painters and floor layers, one after another. Solar installers and pavers work outside.",
    inspectionPoints: [
      "Framing, plumbing, ducts and wiring are approved before anything covers them.",
      "Insulation fills each cavity, with no gaps and nothing squashed.",
      "The solar disconnect is labelled, and the ground slopes away from the house.",
    ],
  },
  {
    number: 14,
    title: "Testing/Completion",
    summary: "Calculations say that the house should work. Tests prove it before anyone moves in.",
    disciplineId: "renewable",
    view: "solid",
    whatIsBuilt:
      "Nothing new. Every circuit, air outlet, sprinkler line and alarm is tested, and a large fan in the doorway measures how much air the house leaks.",
    whyNow:
      "A system can be tested only when it is whole and has power and water. Passing the final inspection earns the certificate of occupancy, the permission to live in the house.",
    whoDoesIt:
      "Each trade tests its own work, and an energy rater runs the door fan. The building inspector has the last word.",
    inspectionPoints: [
      "Setting off one alarm sounds them all, and safety outlets trip when tested.",
      "Each room gets its share of air, and the house leaks no more than the energy code allows.",
      "Stairs, handrails and exits are safe, and every earlier correction has been made.",
    ],
  },
]
