import { PALETTES, type ColorName } from '../tokens';

const SURFACES: ColorName[] = ['page', 'card', 'inset', 'tint'];
const HERO_SURFACES: ColorName[] = ['heroFrom', 'heroTo'];

const REQUIREMENTS: [foregrounds: ColorName[], backgrounds: ColorName[], minRatio: number][] = [
  [['ink', 'muted', 'brand', 'action', 'amber', 'error'], SURFACES, 4.5],
  [['heroInk', 'heroMuted', 'heroAmber', 'heroAccent'], HERO_SURFACES, 4.5],
  [['onBrand'], ['brand'], 4.5],
  [['onAction'], ['action'], 4.5],
  [['onAmber'], ['amberFill'], 4.5],
  [['onError'], ['error'], 4.5],
  [['outline'], SURFACES, 3],
];

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each(Object.entries(PALETTES))('the %s theme', (_name, palette) => {
  it.each(REQUIREMENTS)('gives %j on %j a WCAG contrast of %d', (foregrounds, backgrounds, minRatio) => {
    const ratios = foregrounds.flatMap((foreground) =>
      backgrounds.map(
        (background) => (getLuminance(palette[foreground]) + 0.05) / (getLuminance(palette[background]) + 0.05),
      ),
    );
    expect(Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)))).toBeGreaterThanOrEqual(minRatio);
  });
});
