import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { RootStackParamList } from '@/shared/navigation'
import { useTheme } from '@/shared/theme'
import { OverlayHost } from '@/shared/ui'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator() {
  const { isDark, colors } = useTheme()
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  }
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  )
}
