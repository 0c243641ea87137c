import { DARK_PALETTE, getPaletteTint, LIGHT_PALETTE } from '@/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);
}

function compositeTint(colorName, backdropColor) {
  const [red, green, blue, alpha] = parseChannels(getPaletteTint(colorName));
  const backdrop = parseChannels(backdropColor);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
  );
}

/** Relative luminance as defined by WCAG 2. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors
    .map(getLuminance)
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([DARK_PALETTE, LIGHT_PALETTE])('$scheme palette', palette => {
  it.each([
    ['secondaryText', 'background'],
    ['secondaryText', 'control'],
    ['accent', 'background'],
    ['accent', 'raised'],
    ['warning', 'surface'],
    ['danger', 'surface'],
    ['danger', 'dangerTint'],
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
    ['onBadge', 'badge'],
  ])('has readable %s on %s', (textName, fillName) => {
    expect(
      getContrast(
        parseChannels(palette[textName]),
        parseChannels(palette[fillName]),
      ),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has readable text on the accent tint', () => {
    expect(
      getContrast(
        parseChannels(palette.onAccentTint),
        compositeTint('accent', palette.background),
      ),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
