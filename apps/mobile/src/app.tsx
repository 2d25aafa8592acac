import { NavigationContainer } from "@react-navigation/native"
import { preventAutoHideAsync } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, useState } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"

import { ErrorRecovery } from "@/components/error/error-recovery"
import { ToastTimer } from "@/components/toast/toast-timer"
import { AppearanceProvider } from "@/components/ui/appearance-provider"
import { ServicesContext } from "@/hooks/use-services"
import { useStartup } from "@/hooks/use-startup"
import { StoresContext } from "@/hooks/use-stores"
import { useNavigationTheme } from "@/lib/navigation-theme"
import { RootNavigator } from "@/navigation/root-navigator"
import type { Services } from "@/services/services"
import { createStores } from "@/stores/create-stores"

void preventAutoHideAsync()

export function App({ services }: { readonly services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services))
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <AppContent />
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  )
}

function AppContent(): ReactElement | null {
  const isReady = useStartup()
  const navigationTheme = useNavigationTheme()
  if (!isReady) return null
  return (
    <>
      <StatusBar style={navigationTheme.dark ? "light" : "dark"} />
      <ToastTimer />
      <ErrorBoundary FallbackComponent={ErrorRecovery}>
        <NavigationContainer theme={navigationTheme}>
          <RootNavigator />
        </NavigationContainer>
      </ErrorBoundary>
    </>
  )
}
