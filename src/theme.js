import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {Platform} from 'react-native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const CORNER_RADIUS = 12;
export const TOUCH_TARGET_SIZE = 48;

/** Text in headers, buttons and other fixed rows stops growing at this system font scale. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const typography = {
  clock: {fontSize: 24, fontWeight: '700', fontVariant: ['tabular-nums']},
  title: {fontSize: 18, fontWeight: '700'},
  heading: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 15},
  label: {fontSize: 14, fontWeight: '600'},
  time: {fontSize: 14, fontVariant: ['tabular-nums']},
  caption: {fontSize: 13},
  code: {
    fontSize: 13,
    lineHeight: 20,
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  },
};

// The player panel is dark in both themes.
const PANEL_COLORS = {
  marker: '#FBBF24',
  onMarker: '#1F1600',
  onPanel: '#F8FAFC',
  onPanelVariant: '#A9B5C6',
  panelAccent: '#8AB4FF',
  panelTrack: '#526075',
};

const LIGHT_COLORS = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E9ECF0',
  onSurface: '#111827',
  onSurfaceVariant: '#566070',
  outline: '#858F9E',
  outlineVariant: '#DADEE4',
  primary: '#1D5FD6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3ECFC',
  error: '#B42318',
  errorContainer: '#FDECEA',
  warning: '#8A5300',
  markerContainer: '#FEF3D3',
  panel: '#141B26',
  inverseSurface: '#263041',
  inverseOnSurface: '#F8FAFC',
  inversePrimary: '#A8C7FF',
};

const DARK_COLORS = {
  background: '#0D1117',
  surface: '#181E27',
  surfaceVariant: '#262F3C',
  onSurface: '#F1F5F9',
  onSurfaceVariant: '#A3AEBE',
  outline: '#6B7789',
  outlineVariant: '#303A48',
  primary: '#8AB4FF',
  onPrimary: '#0A1F44',
  primaryContainer: '#1D3152',
  error: '#FF9D94',
  errorContainer: '#3D1D1C',
  warning: '#FBBF24',
  markerContainer: '#352C14',
  panel: '#1E2735',
  inverseSurface: '#E6EBF2',
  inverseOnSurface: '#111827',
  inversePrimary: '#174DB0',
};

function createTheme(paperTheme, navigationTheme, colors) {
  const {surface} = colors;
  return {
    ...paperTheme,
    colors: {
      ...paperTheme.colors,
      ...PANEL_COLORS,
      ...colors,
      onBackground: colors.onSurface,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      backdrop: 'rgba(6, 9, 14, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    navigation: {
      ...navigationTheme,
      colors: {...navigationTheme.colors, background: colors.background},
    },
  };
}

export const lightTheme = createTheme(
  MD3LightTheme,
  DefaultTheme,
  LIGHT_COLORS,
);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, DARK_COLORS);
