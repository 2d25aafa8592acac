import "./global.css"
import { registerRootComponent } from "expo"
import type { ReactElement } from "react"

import { App } from "@/app"
import { createDeviceServices } from "@/services/create-device-services"

const services = createDeviceServices()

function ReleaseApp(): ReactElement {
  return <App services={services} />
}

registerRootComponent(ReleaseApp)
