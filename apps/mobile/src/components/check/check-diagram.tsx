import { CHECK_NAMES, type CheckEvaluation, summarizeCheck } from "@housewright/domain/checks"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { BeamDiagram } from "./diagrams/beam-diagram"
import { BranchCircuitDiagram } from "./diagrams/branch-circuit-diagram"
import type { DiagramProps } from "./diagrams/diagram-frame"
import { DrainPipeDiagram } from "./diagrams/drain-pipe-diagram"
import { DuctDiagram } from "./diagrams/duct-diagram"
import { FootingDiagram } from "./diagrams/footing-diagram"
import { RValueDiagram } from "./diagrams/r-value-diagram"
import { ServiceLoadDiagram } from "./diagrams/service-load-diagram"
import { SolarDiagram } from "./diagrams/solar-diagram"

function DiagramContent({
  evaluation,
  derivedInputs,
  unitSystem,
}: DiagramProps<CheckEvaluation>): ReactElement {
  switch (evaluation.checkType) {
    case "footing":
      return <FootingDiagram evaluation={evaluation} unitSystem={unitSystem} />
    case "beam":
      return <BeamDiagram evaluation={evaluation} unitSystem={unitSystem} />
    case "serviceLoad":
      return <ServiceLoadDiagram evaluation={evaluation} unitSystem={unitSystem} />
    case "branchCircuit":
      return (
        <BranchCircuitDiagram
          evaluation={evaluation}
          derivedInputs={derivedInputs}
          unitSystem={unitSystem}
        />
      )
    case "duct":
      return <DuctDiagram evaluation={evaluation} unitSystem={unitSystem} />
    case "plumbing":
      return <DrainPipeDiagram evaluation={evaluation} unitSystem={unitSystem} />
    case "rValue":
      return <RValueDiagram evaluation={evaluation} unitSystem={unitSystem} />
    case "solar":
      return <SolarDiagram evaluation={evaluation} unitSystem={unitSystem} />
  }
}

/** The picture of a check. It fills the width of its parent. */
export function CheckDiagram(props: DiagramProps<CheckEvaluation>): ReactElement {
  const { evaluation, unitSystem } = props
  const summary = formatMessage(summarizeCheck(evaluation), unitSystem)
  return (
    <View
      accessible
      role="img"
      aria-label={`${CHECK_NAMES[evaluation.checkType]} diagram. ${summary}.`}
    >
      <View aria-hidden className="overflow-hidden rounded-2xl bg-muted">
        <DiagramContent {...props} />
      </View>
    </View>
  )
}
