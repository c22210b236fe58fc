import { QueryClientProvider } from '@tanstack/react-query'
import type { PropsWithChildren } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AppServicesContext, type AppServices } from '@/shared/services'
import { createStyles, ThemeProvider, useTheme } from '@/shared/theme'

export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  return (
    <AppServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <ThemeProvider>
            <RootView>{children}</RootView>
          </ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </AppServicesContext>
  )
}

function RootView({ children }: PropsWithChildren) {
  const { isDark } = useTheme()
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}))
