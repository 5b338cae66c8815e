export const LIGHT_COLORS = {
  header: '#1976d2',
  /** Controls and panels on the header. */
  headerInset: '#1561ad',
  /** Filled buttons and selected chips. */
  primary: '#1976d2',
  /** Text and icons on `header`, `primary` and `danger`. */
  onPrimary: '#ffffff',
  danger: '#c62828',
  backdrop: '#000000',
  background: '#f5f5f5',
  card: '#ffffff',
  text: '#212121',
  secondaryText: '#616161',
  divider: '#e8e8e8',
  outline: '#dcdcdc',
  /** Unselected chips, keys and text fields. */
  chip: '#f0f0f0',
  disabled: '#9e9e9e',
  highlight: '#ffe9a8',
  chartBar: '#b3d4f5',
  snackbar: '#263238',
  onSnackbar: '#ffffff',
  snackbarAction: '#90caf9',
  accent: '#1565c0',
  accentTint: '#e3f2fd',
  success: '#2e7d32',
  successTint: '#ebf6ec',
  error: '#c62828',
  errorTint: '#fdeaea',
  warning: '#9a4a06',
  warningTint: '#f8ece1',
  purple: '#6a3fb5',
  purpleTint: '#eee8f8',
  teal: '#00727a',
  tealTint: '#e0f0f1',
  neutral: '#616161',
  neutralTint: '#ececec',
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;

/** A color that has a background variant named `${tone}Tint`. */
export type Tone =
  'accent' | 'success' | 'error' | 'warning' | 'purple' | 'teal' | 'neutral';

export const DARK_COLORS: Palette = {
  header: '#16324f',
  headerInset: '#10263d',
  primary: '#1976d2',
  onPrimary: '#ffffff',
  danger: '#c62828',
  backdrop: '#000000',
  background: '#121212',
  card: '#1e1e1e',
  text: '#e8e8e8',
  secondaryText: '#a8a8a8',
  divider: '#303030',
  outline: '#404040',
  chip: '#2c2c2c',
  disabled: '#6b6b6b',
  highlight: '#5c4a12',
  chartBar: '#2c4f73',
  snackbar: '#e8e8e8',
  onSnackbar: '#212121',
  snackbarAction: '#0d57a8',
  accent: '#90caf9',
  accentTint: '#1d3550',
  success: '#81c784',
  successTint: '#263528',
  error: '#ef9a9a',
  errorTint: '#3c2a2a',
  warning: '#ffb74d',
  warningTint: '#3b3022',
  purple: '#b9a2ea',
  purpleTint: '#322d3e',
  teal: '#6fd0d6',
  tealTint: '#233738',
  neutral: '#b4b4b4',
  neutralTint: '#333333',
};
