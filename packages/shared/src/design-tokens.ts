export const lightColors = {
  background: '#FFFFFF',
  surface: '#F4F7F6',
  border: '#E0E6E5',
  outline: '#869594',
  text: '#15201F',
  textSecondary: '#586766',
  primary: '#007A6B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F6F2',
  primaryText: '#00665A',
  secondary: '#00B39A',
  tertiary: '#FFCF3F',
  onTertiary: '#3D2F00',
  inverseSurface: '#06342F',
  inverseText: '#FFFFFF',
  inverseTextSecondary: '#B5E3DA',
  warningContainer: '#FFF5D6',
  warningText: '#6B5200',
  errorContainer: '#FBECE9',
  errorText: '#96281B',
  location: '#2563C9',
  mapBackground: '#EBF0EF',
  scrim: 'rgba(6, 20, 18, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F1716',
  surface: '#1B2625',
  border: '#2C3938',
  outline: '#667775',
  text: '#F1F6F5',
  textSecondary: '#9FB0AE',
  primary: '#22C9B0',
  onPrimary: '#04221E',
  primaryContainer: '#12332F',
  primaryText: '#5FE0CB',
  secondary: '#22C9B0',
  inverseSurface: '#0B4A43',
  warningContainer: '#372D0D',
  warningText: '#FFDC73',
  errorContainer: '#3A1C18',
  errorText: '#FFB1A5',
  mapBackground: '#172120',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, card: 16, sheet: 24, panel: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

export const FLOATING_SHADOW = '0px 4px 16px rgba(6, 52, 47, 0.16)';
