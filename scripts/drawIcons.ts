import sharp from 'sharp';

import { FORK_PATH, LEAF_PATH } from '@/theme/mark';
import { PALETTES } from '@/theme/tokens';

const { heroFrom, heroTo, heroAccent, page } = PALETTES.light;

function buildIconSvg(markScale: number, cornerRadius: number | null): string {
  const offset = 50 * (1 - markScale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">
    <linearGradient id="ground" x2="1" y2="1"><stop stop-color="${heroFrom}"/><stop offset="1" stop-color="${heroTo}"/></linearGradient>
    ${cornerRadius === null ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`}
    <g transform="translate(${offset} ${offset}) scale(${markScale})">
      <path d="${FORK_PATH}" fill="${page}"/><path d="${LEAF_PATH}" fill="${heroAccent}"/>
    </g>
  </svg>`;
}

// The App Store refuses an icon with an alpha channel. Android masks all but the middle of its own.
void sharp(Buffer.from(buildIconSvg(0.8, 0)))
  .removeAlpha()
  .toFile('src/assets/icon.png');
void sharp(Buffer.from(buildIconSvg(0.56, null))).toFile('src/assets/adaptive-icon.png');
void sharp(Buffer.from(buildIconSvg(0.8, 28)))
  .resize(512)
  .toFile('src/assets/splash.png');
