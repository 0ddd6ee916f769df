import {darkTheme, lightTheme} from '../src/theme';

const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [
    'background',
    'surface',
    'markerContainer',
    'errorContainer',
    'primaryContainer',
  ],
  onSurfaceVariant: [
    'background',
    'surface',
    'markerContainer',
    'primaryContainer',
  ],
  primary: ['background', 'surface', 'primaryContainer'],
  error: ['surface', 'errorContainer'],
  warning: ['surface'],
  onPrimary: ['primary'],
  onMarker: ['marker'],
  onPanel: ['panel'],
  onPanelVariant: ['panel'],
  panelAccent: ['panel'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

// Relative luminance as defined by WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text in the %s theme has a contrast of at least 4.5', (_, {colors}) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
    .flatMap(([text, backgrounds]) =>
      backgrounds.map(background => [text, background]),
    )
    .filter(
      ([text, background]) =>
        getContrastRatio(colors[text], colors[background]) < 4.5,
    );

  expect(failingPairs).toEqual([]);
});
