import { darkColors, gradients, lightColors } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const SURFACES = ['background', 'groupedBackground', 'surface', 'fill'];
const TINTS = [
  'primaryTint',
  'successTint',
  'dangerTint',
  'warningTint',
  'premiumTint',
  'fillStrong',
];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, ...TINTS, 'primaryTintStrong', 'surfaceRaised'],
  textSecondary: [...SURFACES, ...TINTS],
  primary: [...SURFACES, 'primaryTint'],
  success: [...SURFACES, 'successTint'],
  danger: [...SURFACES, 'dangerTint'],
  warning: [...SURFACES, 'warningTint', 'warningTintStrong'],
  premium: [...SURFACES, 'premiumTint'],
  verified: SURFACES,
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
  onMedia: ['mediaBackground', 'brand'],
};

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both palettes define the same tokens', () => {
  expect(Object.keys(darkColors).sort()).toEqual(
    Object.keys(lightColors).sort(),
  );
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (name, colors) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s text meets WCAG AA on its backgrounds',
    (color, backgrounds) => {
      const failures = backgrounds.filter(
        background =>
          getContrast(colors[color], colors[background]) < MIN_TEXT_CONTRAST,
      );

      expect(failures).toEqual([]);
    },
  );

  test.each(['fieldBorder', 'pass'])('%s meets WCAG AA for controls', color => {
    expect(getContrast(colors[color], colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each([
  ['onMedia', ['premium']],
  ['onArt', ['peach', 'sky', 'sun', 'mint', 'lilac', 'rose']],
  ['onArtAccent', ['peach', 'sky', 'sun', 'mint', 'lilac', 'rose']],
])('%s text meets WCAG AA on its gradients', (color, gradientNames) => {
  const failures = gradientNames
    .flatMap(name => gradients[name])
    .filter(stop => getContrast(lightColors[color], stop) < MIN_TEXT_CONTRAST);

  expect(failures).toEqual([]);
});
