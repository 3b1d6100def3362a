import sharp from 'sharp';

import { composeOnGradient, renderEmoji, renderPortrait } from './drawing.js';
import { writeAsset } from './output.js';
import { getDemoPortrait, WELCOME_PORTRAITS } from './portraits.js';

const OUTPUT_DIRECTORY = 'server/dev/demo/images';
const PORTRAIT_COUNT = 64;
const PHOTO_WIDTH = 720;
const SCENE_EMOJI_SIZE = 420;

const SCENES = [
  ['camping', 'mint'],
  ['books', 'sun'],
  ['hot-beverage', 'sky'],
  ['pancakes', 'peach'],
  ['woman-in-lotus-position', 'sun'],
  ['woman-surfing', 'sky'],
  ['artist-palette', 'lilac'],
  ['guitar', 'rose'],
  ['bicycle', 'mint'],
  ['wine-glass', 'peach'],
  ['potted-plant', 'sun'],
  ['dog-face', 'lilac'],
  ['airplane', 'sky'],
  ['camera', 'rose'],
  ['shortcake', 'lilac'],
  ['beach-with-umbrella', 'sky'],
];

function formatNumber(index) {
  return String(index + 1).padStart(2, '0');
}

async function writeJpeg(name, image) {
  const content = await image.jpeg({ quality: 76, mozjpeg: true }).toBuffer();
  await writeAsset(`${OUTPUT_DIRECTORY}/${name}.jpg`, content);
}

async function renderIdCard() {
  const photo = await renderPortrait(WELCOME_PORTRAITS[3], 240)
    .png()
    .toBuffer();
  const card = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640" font-family="sans-serif">
    <rect width="960" height="640" fill="#E9E4EE"/>
    <rect x="50" y="50" width="860" height="540" rx="36" fill="#FFFFFF"/>
    <path d="M50 86a36 36 0 0 1 36-36h788a36 36 0 0 1 36 36v84H50z" fill="#1769AA"/>
    <text x="96" y="126" font-size="42" font-weight="700" fill="#FFFFFF">SAMPLE IDENTITY CARD</text>
    <g fill="#D8DEE9">
      <rect x="380" y="226" width="420" height="34" rx="17"/>
      <rect x="380" y="296" width="300" height="34" rx="17"/>
      <rect x="380" y="366" width="360" height="34" rx="17"/>
    </g>
    <text x="380" y="500" font-size="34" font-weight="700" fill="#B3261E">NOT A REAL DOCUMENT</text>
  </svg>`;
  return sharp(Buffer.from(card)).composite([
    { input: photo, left: 96, top: 216 },
  ]);
}

export async function generateDemoImages() {
  for (let index = 0; index < PORTRAIT_COUNT; index += 1) {
    const image = renderPortrait(getDemoPortrait(index), PHOTO_WIDTH);
    await writeJpeg(`portrait-${formatNumber(index)}`, image);
  }
  for (const [index, [emojiName, gradient]] of SCENES.entries()) {
    const emoji = await renderEmoji(emojiName, SCENE_EMOJI_SIZE)
      .png()
      .toBuffer();
    const image = composeOnGradient(emoji, { gradient, width: PHOTO_WIDTH });
    await writeJpeg(`scene-${formatNumber(index)}`, image);
  }
  await writeJpeg('id-card', await renderIdCard());
}
