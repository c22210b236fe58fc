import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { use, useMemo, type PropsWithChildren, type Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { SPACING, type SpacingName } from '@/shared/theme'
import { Column } from '../primitives/Flex'
import { ActionBarHeightContext, BottomInsetContext } from './contentInsets'

/** Keeps the rest of the focused field and its error line visible below the caret. */
const CARET_CLEARANCE = 48
/** By default FlashList follows the first visible row, which scrolls a list that is re-sorted. */
const FIXED_SCROLL_OFFSET = { disabled: true }
/** How far rows are rendered beyond the screen. FlashList's default differs by platform. */
const DRAW_DISTANCE = 250

function useContentPadding() {
  const bottomInset = use(BottomInsetContext)
  return useMemo(
    () => ({ paddingHorizontal: SPACING.md, paddingBottom: bottomInset + SPACING.md }),
    [bottomInset],
  )
}

/** Content that stays above a layout's scrolling part. */
export function FixedContent({ children }: PropsWithChildren) {
  return <Column style={styles.fixedContent}>{children}</Column>
}

/** A layout's scrolling part. It keeps the focused field above the keyboard. */
export function ScrollContent({ gap = 'sm', ...props }: PropsWithChildren<{ gap?: SpacingName }>) {
  return (
    <KeyboardAwareScrollView
      {...props}
      tabIndex={0}
      bottomOffset={use(ActionBarHeightContext) + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, useContentPadding(), { gap: SPACING[gap] }]}
    />
  )
}

function RowGap() {
  return <View style={styles.rowGap} />
}

/** A layout's scrolling part for an unbounded number of rows. */
export function ListContent<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      drawDistance={DRAW_DISTANCE}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponentStyle={styles.listHeader}
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  fixedContent: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  scrollContent: { flexGrow: 1 },
  listHeader: { paddingBottom: SPACING.sm },
  rowGap: { height: SPACING.sm },
})
