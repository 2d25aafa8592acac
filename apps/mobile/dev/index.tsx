import "../global.css"
import "@expo/metro-runtime"
import { registerRootComponent } from "expo"
import type { ReactElement } from "react"

import { App } from "@/app"

import { createDevServices } from "./create-dev-services"

const services = createDevServices()

function DevApp(): ReactElement {
  return <App services={services} />
}

registerRootComponent(DevApp)
