import { memoize } from 'es-toolkit'
import { createContext, use, useMemo, type PropsWithChildren } from 'react'
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'
import { DARK_COLORS } from './dark'
import { LIGHT_COLORS } from './light'
import { MAX_FONT_SCALE, RADIUS, SPACING } from './tokens'

const DEFAULT_WINDOW_WIDTH = 390
/** Below this `relativeWidth`, an icon beside a text breaks its longer words. */
const MIN_WIDTH_FOR_ICONS = 250

function createTheme(isDark: boolean, windowWidth: number, systemFontScale: number) {
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE)
  const relativeWidth = windowWidth / fontScale
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    spacing: SPACING,
    radius: RADIUS,
    fontScale,
    /** The window's width divided by `fontScale`. */
    relativeWidth,
    /** Text needs the whole width, so decorative icons are left out. */
    hasLargeText: relativeWidth < MIN_WIDTH_FOR_ICONS,
  }
}

type Theme = ReturnType<typeof createTheme>

const ThemeContext = createContext(createTheme(false, DEFAULT_WINDOW_WIDTH, 1))

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark'
  const { width, fontScale } = useWindowDimensions()
  const theme = useMemo(() => createTheme(isDark, width, fontScale), [isDark, width, fontScale])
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
