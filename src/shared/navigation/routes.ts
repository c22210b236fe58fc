import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { IsoDate } from '@/shared/lib/date'

export type TabParamList = {
  Cabinet: undefined
  Catalog: undefined
  Reminders:
    | {
        segment: 'today' | 'medicines' | 'history'
        /** The day to show. */
        date?: IsoDate
        /** The doses to scroll to, from a pressed notification. */
        doseTimeIds?: string[]
      }
    | undefined
  Settings: undefined
}

export type AddMedicineParams =
  | {
      step: 'scan'
      /** The buy list entry that the user marked as bought. */
      purchaseEntryId?: string
    }
  | { step: 'manual' }
  | {
      step: 'details'
      /** A product in the local catalog. */
      productId?: string
      /** An item whose medicine the new packs are more stock of. */
      itemId?: string
      gtin?: string
      expiryDate?: IsoDate
      batch?: string
      name?: string
    }

export type ReminderEditorParams =
  | { mode: 'create'; itemId?: string }
  | { mode: 'edit' | 'restart' | 'nextStep'; reminderId: string }

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined

  AddMedicine: AddMedicineParams
  ItemDetail: { itemId: string }
  ItemEditor: { itemId: string }

  StockCheck: undefined
  BuyList: undefined

  ProductDetail: { productId: string }
  ProductDescription: { productId: string; gtin?: string | null }
  ProductDocument: { productId: string; gtin?: string | null; kind: 'leaflet' | 'characteristics' }

  ReminderDetail: { reminderId: string }
  ReminderEditor: ReminderEditorParams

  AlertSettings: undefined
  CalendarSettings: undefined

  ExpirySettings: undefined
  Backup: undefined
  Privacy: undefined
  DeleteData: undefined
}

export type StackScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  StackScreenProps<keyof RootStackParamList>
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
