export const LIGHT_COLORS = {
  background: '#F6F8F6',
  surface: '#FFFFFF',
  border: '#E0E0E0',
  controlBorder: '#8A918C',
  text: '#1A1A1A',
  secondary: '#666666',
  secondaryTint: '#EEEEEE',
  secondaryBorder: '#D0D0D0',
  primary: '#2B7A3E',
  primaryTint: '#E8F5EB',
  primaryBorder: '#8CC79A',
  onPrimary: '#FFFFFF',
  warning: '#9A4A00',
  warningTint: '#FFF3E0',
  warningBorder: '#F0B060',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  dangerBorder: '#EF9A9A',
  /** Toasts and the viewfinder, which are dark in both themes. */
  inverseSurface: '#222B26',
  onInverse: '#FFFFFF',
  inversePrimary: '#8FE0A2',
  scrim: 'rgba(0, 0, 0, 0.55)',
}

export type Colors = typeof LIGHT_COLORS
