import type { ItemText } from "../types"

export const fireblockingText: ItemText = {
  synonyms: [
    "fire block",
    "fire stop",
    "firestop",
    "draft stop",
    "cavity barrier",
    "blocking",
    "noggin",
    "nogging",
  ],
  prerequisiteReasons: ["The blocks are fitted between the studs."],
  card: {
    whatItIs:
      "Fireblocking is solid material that closes off hidden passages in the frame. It can be 38 mm (1½ in) lumber, 13 mm (½ in) gypsum board or firmly held mineral wool.",
    purpose:
      "A hollow wall can draw flame upward like a chimney. Blocks starve a hidden fire of air and delay its arrival in the floor or attic.",
    whereUsed:
      "It is needed in walls at every floor and ceiling level, where the plates usually do the job. Extra blocks go at dropped ceilings, at the top and bottom of stairs, and every 3 m (10 ft) along double walls.",
    inputs:
      "Draw it along the wall whose cavities need closing. Between studs at 406 mm (16 in) centres, each block is 368 mm (14½ in) long.",
    installation:
      "Cut each piece to fill the full depth of the cavity and nail it in tightly. Cover the wall behind a soffit, a boxed-in part of the ceiling, before framing the box.",
    dependencies:
      "The stud walls must be standing. Check the blocks again after the trades have finished, because some get knocked out.",
    connectedSystems:
      "Every pipe or cable drilled through a block needs sealant around it. The same barriers cut the drafts that waste heat.",
    commonMistakes: [
      "Leaving the wall open into the boxed ceiling above kitchen cabinets.",
      "Using split or undersized scraps that leave gaps.",
    ].join("\n"),
    inspectionPoints: [
      "A flashlight finds no open path from any wall into a floor or attic.",
      "The spaces between stair stringers are closed at both ends of the flight.",
    ].join("\n"),
  },
}

export const penetrationSealText: ItemText = {
  synonyms: [
    "fire caulk",
    "fire foam",
    "firestop",
    "fire stopping",
    "orange foam",
    "intumescent",
    "annular space",
  ],
  prerequisiteReasons: [
    "The sealant only completes a barrier that is already there.",
    "There is no gap to seal until a pipe, cable or duct passes through.",
  ],
  card: {
    whatItIs:
      "This is approved caulk, foam or packed mineral wool around a service where it passes through a plate or block. It is often coloured red or orange so that inspectors can recognize it.",
    purpose:
      "A ring-shaped gap lets hot gas and smoke jet through to the next storey. Filling it restores the fireblock that the drill opened.",
    whereUsed:
      "It goes around pipes, cables and ducts at each floor and ceiling level. Holes drilled and never used are filled too.",
    inputs:
      "Tap the wall where a service passes through its top or bottom plate. Gaps wider than about 25 mm (1 in) usually need a sheet metal or gypsum collar as well as sealant.",
    installation:
      "Brush away the sawdust and fill the gap all the way around. Reach behind the pipe, where the opening is hardest to see.",
    dependencies:
      "It is done after the last stack, riser and cable has been pulled through the fireblocking. The rough-in inspector expects to see it finished.",
    connectedSystems:
      "Some sealants crack plastic sprinkler pipe, so check the pipe maker's list first. Seals in the top plates also keep house air out of the attic.",
    commonMistakes: [
      "Using ordinary foam that has no fireblock approval.",
      "Pulling a late data cable through and not resealing the hole.",
    ].join("\n"),
    inspectionPoints: [
      "No light shows around any service at a plate.",
      "The product's label or data sheet is on site.",
    ].join("\n"),
  },
}
