import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '@/shared/theme'
import { Card } from '../primitives/Card'
import { Divider } from '../primitives/Divider'

/** A card with a divider between its direct children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } })
