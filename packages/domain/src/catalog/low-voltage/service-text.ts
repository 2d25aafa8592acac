import type { ItemText } from "../types"

export const networkDemarcationText: ItemText = {
  synonyms: [
    "demarc",
    "NID",
    "ONT",
    "internet",
    "broadband",
    "fibre",
    "fiber",
    "phone line",
    "cable entry",
    "ISP",
  ],
  prerequisiteReasons: [
    "The box is mounted on the outside wall.",
    "Incoming metal cables must be bonded to the house's ground against surges.",
  ],
  card: {
    whatItIs:
      "This weatherproof box is where the internet or television provider's line ends. The trade calls it the demarcation point, or demarc.",
    purpose:
      "It divides the provider's wiring from the owner's. A technician can test there to learn which side a fault is on.",
    whereUsed:
      "It goes on an outside wall close to the electric meter. Fibre service adds a small powered converter, often just indoors.",
    inputs:
      "Pick a spot on an exterior wall near the grounding point, facing outward. Its bonding wire should be no longer than 6.1 m (20 ft).",
    installation:
      "Run a conduit with a pull string from the box to the media enclosure. Let each cable sag in a drip loop before it enters, so that rain falls off outside.",
    dependencies:
      "The wall sheathing and the house's grounding system come first. The provider connects the street cable near move-in day.",
    connectedSystems:
      "Its surge protector is wired to a bonding terminal at the electrical service. Its hole through the wall is flashed to the house wrap.",
    commonMistakes: [
      "Clamping its ground wire to a plastic pipe or an outdoor tap.",
      "Paving the driveway before laying a conduit for the street cable.",
    ].join("\n"),
    inspectionPoints: [
      "The bonding wire is short, straight and tightly clamped.",
      "The wall entry slopes outward and is sealed.",
    ].join("\n"),
  },
}

export const mediaEnclosureText: ItemText = {
  synonyms: [
    "network panel",
    "structured wiring",
    "patch panel",
    "router",
    "modem",
    "network switch",
    "comms cabinet",
    "smart panel",
  ],
  prerequisiteReasons: [
    "It distributes the signal that the provider brings in.",
    "The router and switch inside it need power.",
  ],
  card: {
    whatItIs:
      "A media enclosure is a recessed cabinet where all the data and television cables meet. It is about 360 mm (14¼ in) wide, to fit between two studs.",
    purpose:
      "It keeps the modem, router and network switch in one serviceable place. Any room's jack can be reassigned by moving a short patch cord.",
    whereUsed:
      "It belongs in a central closet or utility room on an inside wall. Attics and garages get too hot or cold for the electronics.",
    inputs:
      "Choose its wall and facing, and enter the load of the equipment inside. About 60 VA covers a modem, a router and a small switch.",
    installation:
      "Screw it to the studs at eye level and fit a power outlet in its base. Bring cables in through bushings at the top, leaving about 600 mm (24 in) spare on each.",
    dependencies:
      "It needs a route from the provider's entry box and a branch circuit. It is mounted before any room cables are pulled, as they all start here.",
    connectedSystems:
      "Its switch can power access points and a doorbell through their data cables. A steel door blocks radio signals, so Wi-Fi is best sent from elsewhere.",
    commonMistakes: [
      "Choosing a cabinet too small for the power adapters.",
      "Shutting warm equipment behind a door with no vents.",
    ].join("\n"),
    inspectionPoints: [
      "Each cable is labelled with its room.",
      "The 120 V wiring is enclosed in its own box, apart from the data cables.",
    ].join("\n"),
  },
}
