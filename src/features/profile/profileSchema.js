import { array, boolean, object, string } from 'yup';

import rules from '../../constants/rules.json';
import { createTextSchema } from '../../utils/validation';
import { getAge } from './birthDate';

const { limits } = rules;

export const INTEREST_RANGE = {
  min: limits.minInterestCount,
  max: limits.maxInterestCount,
};
const INTEREST_COUNT_MESSAGE = {
  key: 'profile.fields.interestCount',
  values: INTEREST_RANGE,
};

export const profileSchema = object({
  firstName: createTextSchema({
    maxGraphemes: limits.firstNameLength,
    requiredMessage: 'profile.fields.firstNameRequired',
  }),
  birthDate: string()
    .required('profile.fields.birthDateRequired')
    .test({
      name: 'minAge',
      message: 'errors.under_age',
      skipAbsent: true,
      test: birthDate => getAge(birthDate) >= limits.minAge,
    }),
  isWomanConfirmed: boolean().isTrue('onboarding.gender.required'),
  interests: array(string())
    .min(INTEREST_RANGE.min, INTEREST_COUNT_MESSAGE)
    .max(INTEREST_RANGE.max, INTEREST_COUNT_MESSAGE),
  vibe: string().required('profile.fields.vibeRequired'),
  bio: createTextSchema({ maxGraphemes: limits.bioLength }),
});
