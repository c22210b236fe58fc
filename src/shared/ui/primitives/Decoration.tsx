import type { PropsWithChildren } from 'react'
import { useTheme } from '@/shared/theme'

/** Wraps an icon or a thumbnail that gives its width up to large text. */
export function Decoration({ children }: PropsWithChildren) {
  return useTheme().hasLargeText ? null : children
}
