export const CATEGORIES = [
  'brunch',
  'coffee',
  'workout',
  'travel',
  'outdoors',
  'other',
];

export const CATEGORY_GRADIENTS = {
  brunch: 'peach',
  coffee: 'sky',
  workout: 'sun',
  travel: 'rose',
  outdoors: 'mint',
  other: 'lilac',
  vibe: 'lilac',
};
