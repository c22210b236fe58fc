import { chunk, range } from 'es-toolkit'
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

interface GridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  columnCount: number
  cells: ReactNode[]
}

export function Grid({ columnCount, cells, ...props }: GridProps) {
  return (
    <View {...props}>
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
  row: { flexDirection: 'row' },
  column: { flex: 1 },
})
