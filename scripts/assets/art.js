import sharp from 'sharp';

import { renderEmoji, renderPortrait } from './drawing.js';
import { writeAsset } from './output.js';
import { WELCOME_PORTRAITS } from './portraits.js';

const OUTPUT_DIRECTORY = 'src/assets/art';
const EMOJI_SIZE = 384;
const PORTRAIT_WIDTH = 720;
const BLURRED_TILE_WIDTH = 240;
const BLUR_SIGMA = 15;

/** Keys of `ART` in src/assets/art/index.js, mapped to Fluent Emoji names. */
const EMOJI_NAMES = {
  books: 'books',
  bouquet: 'bouquet',
  brunch: 'pancakes',
  calendar: 'spiral-calendar',
  camera: 'camera-with-flash',
  chat: 'open-mailbox-with-lowered-flag',
  coffee: 'hot-beverage',
  compass: 'compass',
  crown: 'crown',
  door: 'door',
  error: 'wilted-flower',
  flag: 'triangular-flag',
  globe: 'globe-showing-europe-africa',
  hourglass: 'hourglass-not-done',
  idCard: 'identification-card',
  lock: 'locked',
  map: 'world-map',
  megaphone: 'megaphone',
  music: 'headphone',
  offline: 'satellite-antenna',
  other: 'balloon',
  outdoors: 'camping',
  party: 'party-popper',
  pause: 'crescent-moon',
  search: 'magnifying-glass-tilted-left',
  seedling: 'seedling',
  selfie: 'selfie',
  shield: 'shield',
  sparkles: 'sparkles',
  ticket: 'admission-tickets',
  trash: 'wastebasket',
  travel: 'airplane',
  vibe: 'cherry-blossom',
  warning: 'warning',
  wave: 'waving-hand',
  workout: 'woman-in-lotus-position',
};

async function renderBlurredTile(portrait) {
  // sharp composites after it blurs, so the portrait is flattened first.
  const flattened = await renderPortrait(portrait, BLURRED_TILE_WIDTH)
    .png()
    .toBuffer();
  return sharp(flattened).blur(BLUR_SIGMA);
}

async function writeWebp(name, image, quality) {
  await writeAsset(
    `${OUTPUT_DIRECTORY}/${name}.webp`,
    await image.webp({ quality }).toBuffer(),
  );
}

export async function generateArt() {
  for (const [key, emojiName] of Object.entries(EMOJI_NAMES)) {
    await writeWebp(key, renderEmoji(emojiName, EMOJI_SIZE), 85);
  }
  for (const [index, portrait] of WELCOME_PORTRAITS.entries()) {
    await writeWebp(
      `welcome${index + 1}`,
      renderPortrait(portrait, PORTRAIT_WIDTH),
      85,
    );
    await writeWebp(
      `blurred${index + 1}`,
      await renderBlurredTile(portrait),
      95,
    );
  }
}
