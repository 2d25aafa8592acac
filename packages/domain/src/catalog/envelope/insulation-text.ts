import type { ItemText } from "../types"

export const slabEdgeInsulationText: ItemText = {
  synonyms: [
    "perimeter insulation",
    "foundation insulation",
    "XPS",
    "foam board",
    "edge insulation",
    "thermal break",
  ],
  prerequisiteReasons: ["The foam is fixed against the concrete at the slab's rim."],
  card: {
    whatItIs:
      "This is a band of moisture-resistant foam board standing around the rim of a slab. Extruded polystyrene 50 mm (2 in) thick gives RSI 1.8 (R-10).",
    purpose:
      "A slab loses most of its heat sideways through its exposed edge. Covering the edge prevents a cold, damp strip of floor along the outside walls.",
    whereUsed:
      "The 2021 energy code calls for it from zone 3 northward. In zones 4 and up it must extend 1.2 m (4 ft), down or under the slab.",
    inputs:
      "Draw it around the outside of the slab. In zone 3, a real design needs RSI 1.8 (R-10) reaching 600 mm (2 ft) down.",
    installation:
      "Start it level with the top of the slab and butt the boards tightly. Protect the part above ground with a hard cover that continues 150 mm (6 in) below the soil.",
    dependencies:
      "It is set in the forms or fixed to the finished concrete. Backfill then holds it in place.",
    connectedSystems:
      "Flashing under the siding sheds water over its top. Termites can tunnel behind it unseen, so badly infested regions restrict its use.",
    commonMistakes: [
      "Stopping it at ground level and leaving the coldest part bare.",
      "Burying a foam that soaks up water.",
    ].join("\n"),
    inspectionPoints: [
      "Its thickness and depth are seen before the soil goes back.",
      "It continues past doorways and porches.",
    ].join("\n"),
  },
}

export const continuousInsulationText: ItemText = {
  synonyms: [
    "rigid foam",
    "foam board",
    "XPS",
    "EPS",
    "polyiso",
    "PIR",
    "insulated sheathing",
    "external wall insulation",
    "thermal bridge",
  ],
  prerequisiteReasons: ["The wall's design sets how thick the boards must be."],
  card: {
    whatItIs:
      "These are boards of foam or mineral wool fixed over the outside of the sheathing. Each 25 mm (1 in) of foam adds RSI 0.7 to 1.06 (R-4 to R-6).",
    purpose:
      "Framing makes up about a quarter of a wall and leaks heat past the batts. An unbroken outer layer covers those bridges and keeps the sheathing warm and dry.",
    whereUsed:
      "It wraps the exterior walls and rim joists, mainly in zones 4 to 8. There, RSI 0.9 (R-5) outside lets ordinary RSI 3.5 (R-20) batts meet the code.",
    inputs:
      "Draw it on a wall assembly and set the board's material and thickness in the layers. The value is stored with that assembly, whose check shows the effect.",
    installation:
      "Stagger the joints and tape them. Over thick boards, screw upright battens through to the studs to carry the siding.",
    dependencies:
      "The wall assembly is designed first, because the windows must be set out to suit the thickness. The boards are covered soon afterward, as sunlight degrades foam.",
    connectedSystems:
      "Vents, outlets and the meter base need deeper mounting blocks. Foam gives no bracing, so structural sheathing is still required.",
    commonMistakes: [
      "Using too thin a layer in a very cold zone, so that moisture condenses on the sheathing.",
      "Leaving the bottom edge open to insects and mice.",
    ].join("\n"),
    inspectionPoints: [
      "The R-value printed on the boards matches the plans.",
      "There are no gaps at corners or between storeys.",
    ].join("\n"),
  },
}

export const wallInsulationText: ItemText = {
  synonyms: [
    "batts",
    "fiberglass",
    "fibreglass",
    "mineral wool",
    "rockwool",
    "cavity insulation",
    "kraft facing",
    "vapor barrier",
    "vapour barrier",
  ],
  prerequisiteReasons: [
    "The wall's design says which batt to fit.",
    "Batts do not stop drafts and would hide the gaps.",
  ],
  card: {
    whatItIs:
      "Batts are soft blankets of glass or mineral fibre sized to fit between studs. A paper facing or separate membrane slows the water vapour that moves into the wall.",
    purpose:
      "The fibres trap still air, which is a poor conductor of heat. Vapour control keeps indoor moisture from condensing on cold sheathing.",
    whereUsed:
      "They fill every cavity in the exterior walls, including the narrow ones. Zones 5 to 8 and the Pacific coast part of zone 4 need the vapour retarder on the indoor side.",
    inputs:
      "Draw them along a wall assembly and edit its cavity layer. A 2×4 wall holds RSI 2.3 to 2.6 (R-13 to R-15), and a 2×6 wall holds RSI 3.3 to 4.05 (R-19 to R-23).",
    installation:
      "Wearing gloves and a dust mask, cut each batt to touch all six sides of its cavity. Split it around cables and notch it around boxes.",
    dependencies:
      "They go in after the rough-in inspection and the air sealing. The insulation is itself inspected before gypsum board covers it.",
    connectedSystems:
      "Any water pipe in the wall must stay on the room side of the batt. Exterior foam changes which vapour retarder is safe to use.",
    commonMistakes: [
      "Stuffing a thick batt into a thin wall and expecting its labelled value.",
      "Lining the inside with polyethylene in a hot, humid climate.",
    ].join("\n"),
    inspectionPoints: [
      "Batts are fluffed to full depth, with no gaps or tucked corners.",
      "Spaces behind corners and above windows are filled.",
    ].join("\n"),
  },
}

export const floorInsulationText: ItemText = {
  synonyms: [
    "underfloor insulation",
    "crawlspace insulation",
    "batts",
    "fiberglass",
    "fibreglass",
    "mineral wool",
    "tiger teeth",
  ],
  prerequisiteReasons: [
    "The floor's design sets the thickness of the batts.",
    "Holes in the subfloor cannot be reached once batts cover them.",
  ],
  card: {
    whatItIs:
      "Floor batts are thick fibre blankets pushed up between the joists from below. Wire rods, netting or slats hold them against gravity.",
    purpose:
      "They keep the rooms' heat from draining into the crawlspace. They work only while touching the subfloor, since a gap lets cold air flow over them.",
    whereUsed:
      "They fill each joist space above a vented crawlspace. They run right out to the rim joist at both ends.",
    inputs:
      "Draw them over the floor assembly and set the thickness of its insulation layer. A standard RSI 3.3 (R-19) batt is about 160 mm (6¼ in) thick, and an RSI 5.3 (R-30) batt about 250 mm (10 in).",
    installation:
      "In a heating climate, turn any paper facing upward, against the warm subfloor. Spring support wires between the joists every 450 mm (18 in) or so, without squeezing the batt.",
    dependencies:
      "They follow the floor's design and its air sealing. Waiting until the work under the house is done keeps them from being torn down.",
    connectedSystems:
      "They have to be cut around drains, duct boots and bracing. The ground vapour retarder keeps them from growing damp and heavy.",
    commonMistakes: [
      "Leaving the paper facing down because it is easier to staple.",
      "Using batts made for a different joist spacing.",
    ].join("\n"),
    inspectionPoints: [
      "No batt sags or lies on the ground.",
      "The space over each girder is filled too.",
    ].join("\n"),
  },
}

export const atticInsulationText: ItemText = {
  synonyms: [
    "loft insulation",
    "loose fill",
    "blown-in",
    "cellulose",
    "fiberglass",
    "fibreglass",
    "ceiling insulation",
    "roof insulation",
  ],
  prerequisiteReasons: [
    "The roof's design sets the depth to blow.",
    "The air path at the eaves must be in place before loose fill can block it.",
    "Loose fill needs a ceiling to lie on.",
  ],
  card: {
    whatItIs:
      "This is loose cellulose or fibreglass blown through a hose onto the attic floor. It settles into one seamless blanket over the framing.",
    purpose:
      "It flows around truss webs and wires where batts would leave gaps. It is usually the cheapest way to add R-value to a house.",
    whereUsed:
      "It suits flat ceilings under vented attics. It slides down steep slopes, so vaulted ceilings need another product.",
    inputs:
      "Draw it over the roof assembly and set the material and depth in the shared layers. Reaching RSI 10.6 (R-60) takes about 490 mm (19¼ in) of cellulose or up to 690 mm (27¼ in) of fibreglass.",
    installation:
      "Build a dam around the hatch and staple up one depth ruler for every 28 m² (300 ft²). Blow from the far eaves back toward the hatch, using the number of bags on the maker's chart.",
    dependencies:
      "The ceiling board, eave baffles and all attic work must be finished. Anyone who crawls through afterward flattens it.",
    connectedSystems:
      "Its weight rests on the gypsum board, which must be rated for it. Recessed lights not made for insulation contact need 75 mm (3 in) of clearance.",
    commonMistakes: [
      "Fluffing it with extra air to reach the depth with fewer bags.",
      "Forgetting that cellulose settles by a tenth or more.",
    ].join("\n"),
    inspectionPoints: [
      "The rulers show even depth right into the corners.",
      "The installer's signed card lists the bag count and settled thickness.",
    ].join("\n"),
  },
}
