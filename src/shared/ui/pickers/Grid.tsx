import { chunk, range } from 'es-toolkit'
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/shared/theme'

interface GridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  columnCount: number
  cells: ReactNode[]
}

/** Extends into its parent's padding when the cells would be too narrow to press. */
export function Grid({ columnCount, cells, ...props }: GridProps) {
  return (
    <View {...props} style={[styles.grid, { minWidth: columnCount * MIN_TOUCH_SIZE }]}>
      {chunk(cells, columnCount).map((rowCells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {range(columnCount).map(columnIndex => (
            <View key={columnIndex} style={styles.column}>
              {rowCells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { width: '100%', alignSelf: 'center' },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
})
