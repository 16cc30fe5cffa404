import createLimiter from 'p-limit';
import sharp from 'sharp';

import { MAX_PHOTO_PIXELS } from '@contract/limits';
import { Refusal } from '@contract/refusals';

const MAX_EDGE_PIXELS = 1600;

sharp.cache(false);
// Only these decoders ever see an upload. SVG, for one, can reference other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

// One at a time: decoding 50 megapixels can take 200 MB.
const limitConcurrency = createLimiter(1);

/** An upright JPEG without the original's metadata, such as its GPS position. */
export async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await limitConcurrency(() =>
      sharp(upload, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true, failOn: 'error' })
        .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 80 })
        .toBuffer(),
    );
  } catch {
    throw new Refusal('invalid_photo');
  }
}
