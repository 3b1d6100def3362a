import { GRADIENTS } from './drawing.js';

const SKIN_TONES = ['edb98a', 'ae5d29', 'ffdbb4', 'd08b5b', '7d4a2b'];
const CLOTHING_COLORS = [
  '8fa7df',
  'ffcf77',
  'e279c7',
  '9ddadb',
  'e78276',
  '78e185',
  'fdfdfd',
];
const HAIR_COLORS = ['a55728', 'd6b370', 'c93305', '724133'];
const FACES = ['smile', 'calm', 'cute'];
const GLASSES = ['glasses', 'glasses2', 'glasses3', 'glasses4'];
const GLASSES_INTERVAL = 6;

// A prime length, so cycling through the lists together repeats no combination.
const HEADS = [
  'longBangs',
  'bun2',
  'bangs',
  'hijab',
  'longAfro',
  'mediumStraight',
  'buns',
  'mediumBangs2',
  'longCurly',
  'cornrows2',
  'long',
  'dreads1',
  'grayBun',
  'mediumBangs',
  'bun',
  'medium3',
  'afro',
  'mediumBangs3',
  'bangs2',
];

export const WELCOME_PORTRAITS = [
  {
    head: 'bun2',
    face: 'smile',
    skin: 'ae5d29',
    clothing: 'ffcf77',
    gradient: 'lilac',
  },
  {
    head: 'hijab',
    face: 'smile',
    skin: 'd08b5b',
    clothing: '9ddadb',
    gradient: 'sun',
  },
  {
    head: 'mediumBangs3',
    face: 'calm',
    skin: 'ffdbb4',
    clothing: 'e279c7',
    gradient: 'mint',
  },
  {
    head: 'longBangs',
    face: 'smile',
    skin: 'edb98a',
    clothing: '8fa7df',
    gradient: 'peach',
  },
  {
    head: 'longAfro',
    face: 'cute',
    skin: '7d4a2b',
    clothing: '78e185',
    gradient: 'rose',
  },
  {
    head: 'bangs',
    face: 'smile',
    skin: 'ffdbb4',
    clothing: 'e78276',
    gradient: 'sky',
  },
];

function selectCyclically(items, index) {
  return items[index % items.length];
}

export function getDemoPortrait(index) {
  const hasGlasses = index % GLASSES_INTERVAL === GLASSES_INTERVAL - 1;
  return {
    head: selectCyclically(HEADS, index),
    face: selectCyclically(FACES, Math.floor(index / 2)),
    skin: selectCyclically(SKIN_TONES, index),
    clothing: selectCyclically(CLOTHING_COLORS, index),
    hairColor: selectCyclically(HAIR_COLORS, index),
    accessory: hasGlasses
      ? selectCyclically(GLASSES, Math.floor(index / GLASSES_INTERVAL))
      : null,
    gradient: selectCyclically(
      Object.keys(GRADIENTS),
      index * 5 + Math.floor(index / 6),
    ),
  };
}
