import { createContext } from 'react'

/** Space that scrolling content leaves after its end, for the home bar or the floating button. */
export const BottomInsetContext = createContext(0)

/** Height of the action bar, which rides on the keyboard and must not cover the focused field. */
export const ActionBarHeightContext = createContext(0)
