import { PHOTO } from '../../src/types/rules/limits';
import { deadlineFromNow, requireTimeLeft } from '../db/deadline';
import { Refusal } from '../refusal';

// Loaded on first use: libvips costs memory in a process that may never see a photo.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // It would otherwise read SVG and a dozen other formats, each with a parser of its own.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

let loading: ReturnType<typeof loadSharp> | undefined;

async function encode(upload: Buffer) {
  const sharp = await (loading ??= loadSharp());
  try {
    const large = await sharp(upload, { limitInputPixels: PHOTO.maxPixels, autoOrient: true })
      .resize(PHOTO.side, PHOTO.side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
    const small = await sharp(large)
      .resize(PHOTO.smallSide, PHOTO.smallSide)
      .jpeg({ quality: 78 })
      .toBuffer();
    return { large, small };
  } catch (error) {
    const message = String(error).includes('pixel limit')
      ? `A photo can have at most ${PHOTO.maxPixels / 1e6} million pixels. Choose a smaller one.`
      : 'This is not a whole JPEG, PNG or WebP picture. Choose another.';
    throw new Refusal('invalid_input', message);
  }
}

const turns = new Map<string, Promise<unknown>>();

function inTurn<Result>(queue: string, work: () => Promise<Result>) {
  const result = (turns.get(queue) ?? Promise.resolve()).then(work);
  const over: Promise<unknown> = Promise.allSettled([result]).then(
    () => turns.get(queue) === over && turns.delete(queue),
  );
  turns.set(queue, over);
  return result;
}

/**
 * Two upright JPEGs with no metadata. One upload is decoded at a time, since some formats unpack whole
 * in memory. A user has one place in that line, and an upload whose request has run out of time loses it.
 */
export function toJpegs(userId: string, upload: Buffer) {
  const deadline = deadlineFromNow();
  return inTurn(`user ${userId}`, () =>
    inTurn('decoder', () => {
      requireTimeLeft(deadline);
      return encode(upload);
    }),
  );
}

export type Jpegs = Awaited<ReturnType<typeof toJpegs>>;
