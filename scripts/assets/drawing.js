import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { icons as fluentEmoji } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

export const GRADIENTS = {
  peach: ['#FFE3D3', '#FFB3A7'],
  sky: ['#DDEBFF', '#AFC2FA'],
  sun: ['#FFF1C2', '#FFD08A'],
  mint: ['#DDF5E6', '#9FDCC0'],
  lilac: ['#F0E2FF', '#CDB0F2'],
  rose: ['#FFE4EE', '#F9B0CB'],
};

const PORTRAIT_VIEW_BOX = '-110 -130 924 1230';

/** Returns a sharp image of a 3:4 gradient with the PNG or SVG buffer `foreground` centred on it. */
export function composeOnGradient(foreground, { gradient, width }) {
  const [startColor, endColor] = GRADIENTS[gradient];
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${(width * 4) / 3}">
    <linearGradient id="fill" x1="0.2" y1="0" x2="0.8" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>
  </svg>`;
  return sharp(Buffer.from(background)).composite([{ input: foreground }]);
}

export function renderEmoji(name, size) {
  const icon = fluentEmoji.icons[name];
  if (!icon) {
    throw new Error(`name=${name} is not a Fluent Emoji icon`);
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${size}" height="${size}" viewBox="0 0 32 32">${icon.body}</svg>`;
  return sharp(Buffer.from(svg));
}

export function renderPortrait(portrait, width) {
  const {
    head,
    face,
    skin,
    clothing,
    hairColor = 'a55728',
    accessory,
    gradient,
  } = portrait;
  const avatar = createAvatar(openPeeps, {
    head: [head],
    face: [face],
    skinColor: [skin],
    clothingColor: [clothing],
    headContrastColor: [hairColor],
    accessories: accessory ? [accessory] : [],
    accessoriesProbability: accessory ? 100 : 0,
    facialHairProbability: 0,
    maskProbability: 0,
  });
  // DiceBear crops to a square head shot; without its mask the shoulders fit a 3:4 frame.
  const svg = avatar
    .toString()
    .replace(' mask="url(#viewboxMask)"', '')
    .replace(
      /viewBox="[^"]*"/,
      `viewBox="${PORTRAIT_VIEW_BOX}" width="${width}" height="${(width * 4) / 3}"`,
    );
  return composeOnGradient(Buffer.from(svg), { gradient, width });
}
