const FONTS = { regular: 'Roboto-Regular', medium: 'Roboto-Medium', bold: 'Roboto-Bold' }

export const SPACING = { none: 0, xs: 4, sm: 8, card: 12, md: 16, lg: 24, xl: 32 }

export const RADIUS = { control: 8, card: 12, sheet: 20, round: 999 }

export const MIN_TOUCH_SIZE = 44

export const MAX_FONT_SCALE = 2
/** For the parts of a screen that do not scroll, which would leave no room for its content. */
export const MAX_BAR_FONT_SCALE = 1.5

export const TRANSITION_MS = 200

export const FLOATING_SHADOW = '0 3px 8px rgba(0, 0, 0, 0.25)'

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
}

export type SpacingName = keyof typeof SPACING
export type TextVariant = keyof typeof TYPOGRAPHY
/** Each tone has a foreground colour, a `Tint` background and a `Border`. */
export type Tone = 'primary' | 'warning' | 'danger' | 'secondary'
export type ForegroundColor = Tone | 'text' | 'onPrimary' | 'onInverse' | 'inversePrimary'
