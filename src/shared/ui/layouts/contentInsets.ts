import { createContext } from 'react'

/** Bottom padding of scrolling content, for the home bar, the floating button and the toast. */
export const BottomInsetContext = createContext(0)

/** Height of the action bar, which stays above the keyboard and must not cover the focused field. */
export const ActionBarHeightContext = createContext(0)
