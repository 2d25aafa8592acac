import type { ItemText } from "../types"

export const roughInInspectionText: ItemText = {
  synonyms: [
    "framing inspection",
    "first fix inspection",
    "pre-drywall",
    "four-way",
    "open wall",
    "building inspector",
    "cover inspection",
  ],
  prerequisiteReasons: [
    "The work has to be dry under a roof before it can be approved.",
    "Pipes must be proved tight while their joints can still be seen.",
    "The inspector needs to see the ducts and what was cut to fit them.",
    "Cables can only be checked while the walls are open.",
    "Holes between storeys must already be sealed against fire.",
  ],
  card: {
    whatItIs:
      "This is the building inspector's visit while the walls are still open. Rough-in means the pipes, ducts and cables that will be hidden in the finished house.",
    purpose:
      "It is the last chance to see the structure and services together. A fault found now takes minutes to fix instead of a torn-out wall.",
    whereUsed:
      "It covers every storey, the attic and the crawlspace. Some towns send one inspector, and others send one for each trade.",
    inputs:
      "Place one marker anywhere in the house to record the visit. A real booking needs the permit number, the approved plans and the truss drawings.",
    installation:
      "Walk the house yourself first and clear the floors of debris. Correct everything on the inspector's list and book a second visit if one is required.",
    dependencies:
      "Framing is inspected after plumbing, ducts and wiring, because those trades cut into it. Air sealing and insulation may start only after it passes.",
    connectedSystems:
      "It brings structure, plumbing, heating, electrical work and fireblocking under one review. Most failures occur where one trade has damaged another's work.",
    commonMistakes: [
      "Insulating a wall early and having to strip it for the inspector.",
      "Changing the framing without getting the plans revised.",
    ].join("\n"),
    inspectionPoints: [
      "Notches and holes in studs and joists are within their limits.",
      "Steel plates protect cables closer than 32 mm (1¼ in) to a stud's face.",
      "Connectors form an unbroken path from roof to foundation.",
    ].join("\n"),
  },
}

export const finalInspectionText: ItemText = {
  synonyms: [
    "certificate of occupancy",
    "CO",
    "sign-off",
    "completion certificate",
    "handover",
    "punch list",
    "snagging",
  ],
  prerequisiteReasons: [
    "The wiring must be proved safe before anyone lives with it.",
    "A home has to have heating that is shown to work.",
    "Sleeping occupants depend on alarms that have been tested.",
    "The energy code asks for a measured air leakage result.",
    "A dwelling must have working sanitation.",
    "A dwelling must have a sink for preparing food.",
    "The finished ground has to drain away from the house.",
  ],
  card: {
    whatItIs:
      "The final inspection is the building department's review of the completed house. Passing it leads to a certificate of occupancy.",
    purpose:
      "The certificate is the legal permission to move in. Lenders and insurers usually ask to see it.",
    whereUsed:
      "It takes in the whole property, from the address numbers to the attic hatch. It checks minimum safety and health rules, not the quality of the paintwork.",
    inputs:
      "Place one marker in the house to close the job. The real inspector collects the test reports and the signed approvals from earlier visits.",
    installation:
      "Have power and water on and every appliance connected. Post the energy certificate, which lists insulation values and test results, near the equipment.",
    dependencies:
      "The electrical, airflow, alarm and blower door tests come first, with fixtures and grading complete. It is the last step before the owners get the keys.",
    connectedSystems:
      "Every discipline has something on this checklist. One missing handrail or dead alarm can hold up the whole house.",
    commonMistakes: [
      "Moving furniture in before the certificate is issued.",
      "Leaving a separate permit, such as the solar one, still open.",
    ].join("\n"),
    inspectionPoints: [
      "Stairs, guards and escape windows meet their dimensions with the finishes in place.",
      "Each fixture runs and drains, with hot water on the left.",
      "All earlier correction notices are closed.",
    ].join("\n"),
  },
}
