import rules from '../../../constants/rules.json';
import { BioStep } from './BioStep';
import { BirthDateStep } from './BirthDateStep';
import { GenderStep } from './GenderStep';
import { GuidelinesStep } from './GuidelinesStep';
import { InterestsStep } from './InterestsStep';
import { LocationStep } from './LocationStep';
import { NameStep } from './NameStep';
import { PhotosStep } from './PhotosStep';
import { VibeStep } from './VibeStep';

const { minPhotoCount, minInterestCount } = rules.limits;

export const STEPS = [
  { Step: NameStep, isSaved: user => user.firstName !== '' },
  { Step: BirthDateStep, isSaved: user => user.birthDate !== null },
  { Step: GenderStep, isSaved: user => user.isWomanConfirmed },
  { Step: PhotosStep, isSaved: user => user.photos.length >= minPhotoCount },
  {
    Step: InterestsStep,
    isSaved: user => user.interests.length >= minInterestCount,
  },
  { Step: VibeStep, isSaved: user => user.vibe !== '' },
  // The bio may be empty, so the following step shows that she skipped it.
  {
    Step: BioStep,
    isSaved: user => user.bio !== '' || user.hasAcceptedGuidelines,
  },
  { Step: GuidelinesStep, isSaved: user => user.hasAcceptedGuidelines },
  { Step: LocationStep, isSaved: user => user.lat !== null },
];

/** The index of the first unsaved step, or -1 when only the verification remains. */
export function findUnsavedStepIndex(user) {
  return STEPS.findIndex(({ isSaved }) => !isSaved(user));
}
