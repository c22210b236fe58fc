import { memoize } from 'es-toolkit'
import { createContext, use, type PropsWithChildren } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { DARK_COLORS } from './dark'
import { LIGHT_COLORS } from './light'
import { RADIUS, SPACING } from './tokens'

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS, spacing: SPACING, radius: RADIUS }
const DARK_THEME = { ...LIGHT_THEME, isDark: true, colors: DARK_COLORS }

export type Theme = typeof LIGHT_THEME

const ThemeContext = createContext(LIGHT_THEME)

export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Returns a hook. `buildStyles` runs once per theme, however many components call the hook. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)))
  return function useStyles() {
    return getStyles(useTheme())
  }
}
