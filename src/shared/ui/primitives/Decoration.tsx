import type { PropsWithChildren } from 'react'
import { useTheme } from '@/shared/theme'

/** Hides an icon or a thumbnail when large text needs its width. */
export function Decoration({ children }: PropsWithChildren) {
  return useTheme().hasLargeText ? null : children
}
