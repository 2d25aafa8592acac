import type { ItemText } from "../types"

export const airBalanceTestText: ItemText = {
  synonyms: [
    "duct blaster",
    "duct test",
    "TAB",
    "balancing",
    "flow hood",
    "airflow test",
    "commissioning",
  ],
  prerequisiteReasons: [
    "Each room's airflow is measured at its register.",
    "The air needs a complete loop back to the blower.",
    "Heating and cooling can only be proved with the outdoor unit running.",
    "Something has to tell the system to run.",
    "The blower cannot turn without power.",
  ],
  card: {
    whatItIs:
      "These are two measurements of the finished air system. One finds how much the ducts leak, and the other finds how much air each room receives.",
    purpose:
      "Leaky ducts can waste a fifth or more of the heating and cooling. Balancing stops one room from roasting while another stays cold.",
    whereUsed:
      "The leakage fan connects at the air handler or the main return grille. Airflow is then read at every register with a fabric hood.",
    inputs:
      "Put the marker at the air handler being tested. A common leakage limit is 20 L/s per 100 m² (4 CFM per 100 ft²) of floor.",
    installation:
      "Tape over the registers, pressurize the ducts to 25 Pa (0.1 in of water) and read the fan's flow. Then uncover them, run the system and adjust the branch dampers, starting with the rooms that get too much.",
    dependencies:
      "The whole system must be complete and powered, with a clean filter. Its report goes to the inspector at the final visit.",
    connectedSystems:
      "It shows whether the duct sizes chosen on paper work in the house. Leaks to the attic or crawlspace also worsen the blower door result.",
    commonMistakes: [
      "Balancing with the register shutters, which are noisy and soon get moved.",
      "Adjusting one damper without measuring the other rooms again.",
    ].join("\n"),
    inspectionPoints: [
      "Each room is within about 20% of its design airflow.",
      "Final damper positions are locked and marked.",
    ].join("\n"),
  },
}
