import type { TutorialStep } from "./types"

/** From the empty lot to a weathertight shell. */
export const shellSteps: readonly TutorialStep[] = [
  {
    number: 1,
    title: "Project Setup",
    summary: "Every house starts with its lot. The property lines decide where it may stand.",
    disciplineId: "site",
    view: "solid",
    whatIsBuilt:
      "Nothing yet. The lot is measured and its corners are marked. The house is drawn on it, clear of the setbacks: the strips along each property line where no building may stand.",
    whyNow:
      "Every later measurement starts from the property lines, and work may not begin without a permit. A house is easy to move on paper and impossible to move in concrete.",
    whoDoesIt:
      "A land surveyor finds the corners. An architect or designer draws the plans, and the general contractor gets the permit and books each trade in turn.",
    inspectionPoints: [
      "The corner markers on the ground match the survey.",
      "The house keeps its distance from every property line, and stays off land reserved for utilities.",
      "The permit is posted and the approved plans are on site.",
    ],
  },
  {
    number: 2,
    title: "Site",
    summary: "Before anyone digs, find the buried lines, test the soil and stake out the house.",
    disciplineId: "site",
    view: "solid",
    whatIsBuilt:
      "Buried pipes and cables are marked, and a test pit shows what the soil can carry. A silt fence goes up, the topsoil is scraped aside, and stakes and string outline the house.",
    whyNow:
      "An excavator can cut a gas or power line that nobody marked, and bare ground washes into the street with the first rain. The soil test also decides how wide the footings must be.",
    whoDoesIt:
      "Utility locators mark the lines and a geotechnical engineer judges the soil. A grading contractor clears the ground, then the surveyor sets the stakes.",
    inspectionPoints: [
      "Buried utilities are marked before any ground is broken.",
      "The silt fence runs along the downhill side, with its bottom edge buried.",
      "The stakes match the site plan. Equal diagonals prove that the corners are square.",
    ],
  },
  {
    number: 3,
    title: "Excavation",
    summary: "Dig down to firm soil, and lay the sewer and water pipes while the ground is open.",
    disciplineId: "site",
    view: "solid",
    whatIsBuilt:
      "A shallow pit for the crawlspace, the low space under the floor, with a trench under each outside wall. The sewer and water pipes are brought in from the street.",
    whyNow:
      "Footings need firm, undisturbed soil below the depth that freezes, because freezing ground swells and lifts what stands on it. Pipes laid now need no tunnel under finished concrete.",
    whoDoesIt:
      "An excavation contractor digs to the surveyor's stakes and checks the depth with a laser level. A plumber or utility contractor lays the pipes.",
    inspectionPoints: [
      "Trench bottoms are firm and level, with no loose soil, roots or standing water.",
      "The trenches reach below the local frost depth.",
      "The sewer pipe falls steadily to the street, and is tested before it is buried.",
    ],
  },
  {
    number: 4,
    title: "Foundations",
    summary: "Footings spread the whole house's weight on the soil, so they are poured first.",
    disciplineId: "structural",
    view: "solid",
    whatIsBuilt:
      "Wide strips of concrete, called footings, with foundation walls on top and a pad under any post. Anchor bolts are cast in to hold the frame. A drain and a ground sheet keep the crawlspace dry.",
    whyNow:
      "Everything else stands on this concrete, and a buried footing is very hard to widen. So each one is checked now against the weight of the finished house, with its people, furniture and snow.",
    whoDoesIt:
      "A structural engineer or the code's tables set the sizes. A concrete crew builds the forms, ties the reinforcing steel and pours.",
    inspectionPoints: [
      "Before the pour, the forms are as wide and as deep as the plans say.",
      "Reinforcing bars are held clear of the soil, so that concrete surrounds them.",
      "Anchor bolts and the foundation drain are in place before the soil goes back.",
    ],
  },
  {
    number: 5,
    title: "Structural Frame",
    summary: "The frame passes each load from roof to walls to the footings you just poured.",
    disciplineId: "structural",
    view: "solid",
    whatIsBuilt:
      "The wooden skeleton. Joists, the level boards under a floor, rest on the foundation and on beams. Upright studs form the walls, a header bridges each opening, and triangular trusses shape the roof.",
    whyNow:
      "The concrete has hardened enough to carry it. Each floor is the platform for building its walls, so the frame rises a storey at a time, and every later trade fastens its work to it.",
    whoDoesIt:
      "Framing carpenters. The trusses are engineered and made in a factory, then lifted onto the walls.",
    inspectionPoints: [
      "Every beam, joist and header is the size on the plans and is supported at both ends.",
      "Loads have an unbroken path down: wall over beam, beam over post, post over pad.",
      "Bolts, nails and metal ties hold the roof, walls and foundation together against wind.",
    ],
  },
  {
    number: 6,
    title: "Building Envelope",
    summary: "A bare frame soaks up rain. Wrap, windows and siding keep water out and heat in.",
    disciplineId: "envelope",
    view: "solid",
    whatIsBuilt:
      "The layers between indoors and outdoors: house wrap, windows, doors, insulating board and siding. Each wall is checked as a whole for its R-value, which is how well it resists the flow of heat.",
    whyNow:
      "The layers need a frame to hang on, and the wood must stay dry. The check already counts the insulation between the studs, but that waits for step 13, so that pipes and wires can go in first.",
    whoDoesIt:
      "Carpenters fit the wrap, windows and doors. A siding crew follows, often while other trades work inside.",
    inspectionPoints: [
      "Each sheet of wrap laps over the one below, so that water runs off and never behind.",
      "Flashing around every window and door leads water back outside.",
      "Each bedroom has a window large and low enough to escape through.",
    ],
  },
  {
    number: 7,
    title: "Roofing",
    summary: "Once the roof sheds rain, the house is dry enough for pipes, ducts and wires.",
    disciplineId: "architectural",
    view: "solid",
    whatIsBuilt:
      "A water-shedding sheet called underlayment, then shingles laid from the lowest edge up. Vents let damp air out of the attic, and gutters carry rain away from the foundation.",
    whyNow:
      "Wiring, equipment and insulation are ruined by rain. With the walls and roof closed, builders call the house dried in, and work inside can go on in any weather.",
    whoDoesIt:
      "Roofers, tied off against falls. On a real site they often work in the same week as the crew that wraps the walls.",
    inspectionPoints: [
      "Underlayment and shingles overlap downhill and are nailed as their maker requires.",
      "Metal flashing protects the roof's edges and everything that passes through it.",
      "Air can enter the attic low at the eaves and leave high at the ridge.",
    ],
  },
]
