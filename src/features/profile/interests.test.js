import rules from '../../constants/rules.json';
import english from '../../i18n/locales/en.json';
import { getInterestIcon } from './interests';
import { VIBE_ICONS } from './vibes';

test("each of the server's interests has an icon and a label", () => {
  const incomplete = Object.values(rules.interestGroups)
    .flat()
    .filter(key => !getInterestIcon(key) || !english.interests[key]);

  expect(incomplete).toEqual([]);
});

test("each of the server's vibes has an icon and a label", () => {
  const incomplete = rules.vibes.filter(
    key => !VIBE_ICONS[key] || !english.vibes[key],
  );

  expect(incomplete).toEqual([]);
});
