import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { AddMedicineScreen } from '@/screens/add-medicine'
import { AlertSettingsScreen } from '@/screens/alert-settings'
import { BackupScreen } from '@/screens/backup'
import { BuyListScreen } from '@/screens/buy-list'
import { CalendarSettingsScreen } from '@/screens/calendar-settings'
import { DeleteDataScreen } from '@/screens/delete-data'
import { ExpirySettingsScreen } from '@/screens/expiry-settings'
import { ItemDetailScreen } from '@/screens/item-detail'
import { ItemEditorScreen } from '@/screens/item-editor'
import { PrivacyScreen } from '@/screens/privacy'
import { ProductDescriptionScreen } from '@/screens/product-description'
import { ProductDetailScreen } from '@/screens/product-detail'
import { ProductDocumentScreen } from '@/screens/product-document'
import { ReminderDetailScreen } from '@/screens/reminder-detail'
import { ReminderEditorScreen } from '@/screens/reminder-editor'
import { StockCheckScreen } from '@/screens/stock-check'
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
          <Stack.Screen name="AddMedicine" component={AddMedicineScreen} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />

          <Stack.Screen name="StockCheck" component={StockCheckScreen} />
          <Stack.Screen name="BuyList" component={BuyListScreen} />

          <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
          <Stack.Screen name="ProductDescription" component={ProductDescriptionScreen} />
          <Stack.Screen name="ProductDocument" component={ProductDocumentScreen} />

          <Stack.Screen name="ReminderDetail" component={ReminderDetailScreen} />
          <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />

          <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
          <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />

          <Stack.Screen name="ExpirySettings" component={ExpirySettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  )
}
