import type { ItemText } from "../types"

export const sillPlateText: ItemText = {
  synonyms: ["mudsill", "mud sill", "sole plate", "treated plate", "sill seal", "foundation plate"],
  prerequisiteReasons: [
    "It lies flat on top of the concrete.",
    "Bolts are what stop it sliding or lifting.",
  ],
  card: {
    whatItIs:
      "The sill plate is the first piece of wood in the house, laid flat on the concrete. It is usually a pressure-treated 2×6.",
    purpose:
      "It gives carpenters a straight, level surface to nail the frame to. The preservative protects it from the moisture that concrete draws out of the ground.",
    whereUsed:
      "It runs along the top of every foundation wall. On a slab it doubles as the bottom plate of the exterior walls.",
    inputs:
      "Draw it on the same line as the anchor bolts. A 2×6 really measures 38 by 140 mm (1½ by 5½ in), and a 2×4 is the smallest size allowed.",
    installation:
      "Snap square chalk lines on the concrete, then mark and drill the bolt holes. Roll out a foam gasket, drop the plate over the bolts and tighten the nuts.",
    dependencies:
      "The concrete must be hard enough for the bolts to be tightened. Joist positions are marked on the plate as soon as it is down.",
    connectedSystems:
      "Floor joists and the rim joist are nailed to its top. The gasket below it closes one of the longest air leaks in the house.",
    commonMistakes: [
      "Following a crooked foundation instead of the chalk line.",
      "Using plain steel nails, which the preservative corrodes.",
    ].join("\n"),
    inspectionPoints: [
      "The lumber carries a preservative treatment tag.",
      "The plate bears fully on the wall, with low spots grouted or shimmed with steel.",
    ].join("\n"),
  },
}

export const postText: ItemText = {
  synonyms: [
    "column",
    "pier",
    "pillar",
    "lally column",
    "jack post",
    "stanchion",
    "prop",
    "support",
    "6x6",
  ],
  prerequisiteReasons: ["Its concentrated load would push it into bare soil."],
  card: {
    whatItIs:
      "A post is an upright member that carries load at a single point. Houses use 4×4 or 6×6 timbers, or steel pipe at least 75 mm (3 in) across.",
    purpose:
      "It shortens the span of the beam above it. Halving a span cuts the bending to a quarter and the sag to a sixteenth.",
    whereUsed:
      "Posts stand under girders in the crawlspace, commonly up to 2.4 m (8 ft) apart. On upper storeys they stack directly over the posts below.",
    inputs:
      "Place it under a beam, then choose its size and the storeys that it passes through. A taller post needs a thicker section, because slender posts buckle sideways before they crush.",
    installation:
      "Cut both ends square and stand the post in a metal base that lifts it off the concrete. Make it plumb, meaning truly vertical, and fasten the beam with a metal cap.",
    dependencies:
      "A pad footing or foundation wall must be directly beneath it. It is braced temporarily until the beam and joists lock its top in place.",
    connectedSystems:
      "It is the link between a girder and the ground. Ducts and drains have to go around it, since it cannot be cut.",
    commonMistakes: [
      "Standing an upper post on bare subfloor with no solid blocking below.",
      "Relying on weight alone to keep the ends from slipping.",
    ].join("\n"),
    inspectionPoints: [
      "The post is plumb both ways and centred on its footing.",
      "Cap and base have all the fasteners that their maker specifies.",
    ].join("\n"),
  },
}

export const beamText: ItemText = {
  synonyms: [
    "girder",
    "bearer",
    "LVL",
    "glulam",
    "steel beam",
    "I-beam",
    "RSJ",
    "built-up beam",
    "carrying beam",
  ],
  prerequisiteReasons: ["Both of its ends need a support that carries load to the ground."],
  card: {
    whatItIs:
      "A beam, or girder, is a large horizontal member that carries other framing. It can be boards nailed side by side, laminated veneer lumber (LVL), glued laminated timber (glulam) or steel.",
    purpose:
      "It supports joists partway across the house so that they can be shorter and shallower. It gathers their load and hands it to posts or walls.",
    whereUsed:
      "Girders run through the crawlspace at right angles to the joists. Higher up, a beam takes the place of a bearing wall over an open room.",
    inputs:
      "Draw it between its supports to set the span, then choose a material and section for the load on each unit of length. Bending stress and shear must stay within the material's limits, and sag within the span divided by 360. For a 3.6 m (11.8 ft) span, that allows 10 mm (0.39 in) of sag.",
    installation:
      "Give each end at least 38 mm (1½ in) of bearing on wood or steel and 75 mm (3 in) on concrete. In a built-up beam, put the joints over posts and nail the boards together to the specified pattern.",
    dependencies:
      "Its posts or walls are fixed at the right height before it is lifted in. The joists that it carries come next.",
    connectedSystems:
      "Ducts and drains compete for the same space under the floor. They pass below the beam or run beside it, because a large hole would ruin its strength.",
    commonMistakes: [
      "Notching the bottom edge, where the wood is stretched hardest.",
      "Adding width when depth works better: twice the width is twice as stiff, but twice the depth is eight times.",
    ].join("\n"),
    inspectionPoints: [
      "Size, grade and number of boards match the plan.",
      "Each end sits fully on a support.",
      "Untreated wood in a concrete pocket has 13 mm (½ in) of air at its top, sides and end.",
    ].join("\n"),
  },
}

export const floorJoistText: ItemText = {
  synonyms: ["joists", "floor framing", "floor timbers", "I-joist", "TJI", "2x8", "2x10", "2x12"],
  prerequisiteReasons: ["Its ends need something to rest on."],
  card: {
    whatItIs:
      "Floor joists are parallel boards set on edge under a floor. They are usually 2×8 to 2×12 lumber, spaced 406 mm (16 in) from centre to centre.",
    purpose:
      "They carry people and furniture across to the walls and girders. Living areas are designed for a live, or movable, load of 1.92 kPa (40 psf), plus about 0.48 kPa (10 psf) of dead load for the floor itself.",
    whereUsed:
      "They frame the floor over a crawlspace and every upper floor. They normally run the short way between supports.",
    inputs:
      "Draw the floor area, then set the way the joists span, their spacing and section, and the live and dead loads. Bending and shear use both loads, while sag uses the live load alone. At 406 mm (16 in) spacing, a #2 grade spruce-pine-fir 2×10 spans up to 4.70 m (15 ft 5 in) in a living room.",
    installation:
      "Sight along each board and set its crown, the slight natural arch, upward. Rest each end on at least 38 mm (1½ in) of wood or in a metal hanger, and lap joists 75 mm (3 in) or more over a girder.",
    dependencies:
      "The foundation wall and sill plate hold the outer ends, and any girder is set before the joists cross it. The rim joist and subfloor then keep them upright.",
    connectedSystems:
      "Pipes and cables may pass through holes up to one third of the joist's depth, kept 50 mm (2 in) from both edges. Ducts run between the joists or below them.",
    commonMistakes: [
      "Cutting a notch in the middle third of the span.",
      "Laying out a joist exactly where the toilet drain must go.",
    ].join("\n"),
    inspectionPoints: [
      "Grade stamp, size and spacing agree with the span table.",
      "Notches are no deeper than one sixth of the joist, or one quarter at its ends.",
      "Hangers are fixed with structural nails, never drywall screws.",
    ].join("\n"),
  },
}

export const rimJoistText: ItemText = {
  synonyms: ["band joist", "rim board", "band board", "box sill", "header joist", "ribbon"],
  prerequisiteReasons: ["It is nailed to the ends of the joists."],
  card: {
    whatItIs:
      "The rim joist is the board on edge that closes the outside of a floor frame. It has the same depth as the joists behind it.",
    purpose:
      "It stops the joists from rolling over at their ends. It also passes the weight of the wall above down to the plate below.",
    whereUsed:
      "It rings every framed floor. At the first floor it sits on the sill plate, and higher up it sits on the top of the wall below.",
    inputs:
      "Draw it around the edge of the joist area. With 2×10 joists it is 235 mm (9¼ in) deep.",
    installation:
      "Drive three 16d common nails, each 89 mm (3½ in) long, through it into every joist end. Nail it at a slant into the plate every 150 mm (6 in).",
    dependencies:
      "The joists are laid out and cut to a straight line first. The rim must be fixed before the subfloor is nailed over its top edge.",
    connectedSystems:
      "Wall sheathing laps onto it to tie the storeys together. Only this one board separates the floor cavity from outdoors, so it needs air sealing and insulation.",
    commonMistakes: [
      "Pairing a sawn rim, which shrinks, with engineered joists, which barely do.",
      "Cutting a vent hole in it directly under a heavily loaded stud.",
    ].join("\n"),
    inspectionPoints: [
      "Its top is flush with the joists and its face is flush with the plate.",
      "The slanted nails into the plate are in place before sheathing hides them.",
    ].join("\n"),
  },
}

export const subfloorText: ItemText = {
  synonyms: [
    "floor deck",
    "decking",
    "floor sheathing",
    "plywood",
    "OSB",
    "floorboards",
    "chipboard",
    "tongue and groove",
  ],
  prerequisiteReasons: [
    "The panels are too thin to span without joists close beneath them.",
    "The outer panel edges need the rim for support and nailing.",
  ],
  card: {
    whatItIs:
      "The subfloor is the structural deck of plywood or oriented strand board (OSB) on the joists. Its panels measure 1.22 by 2.44 m (4 by 8 ft) and interlock along their long edges.",
    purpose:
      "It shares each footstep among several joists and gives a platform for building the walls. It also acts as a stiff plate that carries wind loads to the braced walls.",
    whereUsed:
      "It covers every joisted floor, apart from the stair opening. It runs right out under the exterior walls.",
    inputs:
      "Draw it over the joists of one storey. The usual panel is 18 mm (23/32 in) thick and is rated for joists up to 610 mm (24 in) apart.",
    installation:
      "Lay the panels in fresh adhesive with their long side across the joists and their end joints staggered. Fasten every 150 mm (6 in) on supported edges and every 300 mm (12 in) in between.",
    dependencies:
      "Joists and rim must be straight and fully nailed, because the deck locks them in place. That storey's wall lines are then chalked on it.",
    connectedSystems:
      "Drains, water pipes and floor registers come up through holes cut in it. Finish flooring can only be as flat and quiet as this layer.",
    commonMistakes: [
      "Butting panels tight with no 3 mm (⅛ in) gap for swelling.",
      "Leaving in nails that missed the joist, which squeak later.",
    ].join("\n"),
    inspectionPoints: [
      "The stamped span rating suits the joist spacing.",
      "Every panel end lands on the centre of a joist.",
    ].join("\n"),
  },
}
