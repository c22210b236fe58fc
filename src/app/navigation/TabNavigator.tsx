import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useNotificationNavigation } from '@/features/sync-notifications'
import { useAcknowledgedTimeZone } from '@/features/view-day'
import { CabinetScreen } from '@/screens/cabinet'
import { CatalogScreen } from '@/screens/catalog'
import { RemindersScreen } from '@/screens/reminders'
import { SettingsScreen } from '@/screens/settings'
import type { TabParamList } from '@/shared/navigation'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParamList>()

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />

export function TabNavigator() {
  useAcknowledgedTimeZone()
  useNotificationNavigation()
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Cabinet" component={CabinetScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
