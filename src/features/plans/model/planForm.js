import { addDays, addWeeks, differenceInWeeks, isFuture, set } from 'date-fns';
import { date, lazy, mixed, number, object } from 'yup';

import rules from '../../../constants/rules.json';
import { i18n } from '../../../i18n';
import { createTextSchema } from '../../../utils/validation';

const { limits } = rules;
const DEFAULT_CAPACITY = 6;
const DEFAULT_START_HOUR = 11;

/** `savedPlan` is the Plan being edited, if any. Its start may already have passed. */
export function createPlanSchema(savedPlan) {
  const isSavedStart = value =>
    value.getTime() === Date.parse(savedPlan?.startsAt);
  const ignoreForVibeGroups = schema =>
    lazy((value, { parent }) =>
      parent.vibeMode ? mixed().nullable() : schema,
    );

  return object({
    title: createTextSchema({
      maxGraphemes: limits.planTitleLength,
      requiredMessage: 'plans.form.titleRequired',
    }),
    description: createTextSchema({
      maxGraphemes: limits.planDescriptionLength,
    }),
    areaName: createTextSchema({
      maxGraphemes: limits.areaNameLength,
      requiredMessage: 'plans.form.areaRequired',
    }),
    spotText: ignoreForVibeGroups(
      createTextSchema({ maxGraphemes: limits.spotLength }),
    ),
    startsAt: ignoreForVibeGroups(
      date()
        .required('plans.form.startRequired')
        .test(
          'future',
          'errors.start_in_past',
          value => !value || isFuture(value) || isSavedStart(value),
        ),
    ),
    endsAt: ignoreForVibeGroups(
      date()
        .nullable()
        .test(
          'afterStart',
          'errors.end_before_start',
          (value, { parent }) => !value || value > parent.startsAt,
        ),
    ),
    capacity: number().min(
      savedPlan?.approvedCount ?? 0,
      'errors.capacity_below_approved',
    ),
  });
}

/** Tomorrow, late in the morning. */
export function getSuggestedStart() {
  return set(addDays(new Date(), 1), {
    hours: DEFAULT_START_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
}

export function getBlankValues({ user, vibeMode = false }) {
  return {
    title: '',
    category: vibeMode ? 'other' : 'brunch',
    description: '',
    startsAt: null,
    endsAt: null,
    areaName: '',
    spotText: '',
    pin: { lat: user.lat, lng: user.lng },
    capacity: DEFAULT_CAPACITY,
    autoApprove: false,
    vibeMode,
  };
}

/** A Plan is public, so the suggested title does not name the friend. */
export function getTogetherValues({ user }) {
  return {
    ...getBlankValues({ user }),
    title: i18n.t('plans.form.togetherTitle'),
    category: 'coffee',
    startsAt: getSuggestedStart(),
    areaName: user.cityName,
    capacity: limits.planCapacityMin,
  };
}

export function getSavedValues({ user, plan }) {
  return {
    title: plan.title,
    category: plan.category,
    description: plan.description,
    startsAt: plan.startsAt && new Date(plan.startsAt),
    endsAt: plan.endsAt && new Date(plan.endsAt),
    areaName: plan.areaName,
    spotText: plan.spotText ?? '',
    pin: plan.pin ?? { lat: user.lat, lng: user.lng },
    capacity: plan.capacity,
    autoApprove: plan.autoApprove,
    vibeMode: plan.vibeMode,
  };
}

/** Moves by whole weeks to the next future date, keeping the local time across a DST change. */
export function getNextOccurrence({ startsAt, endsAt }, now) {
  const weekCount = differenceInWeeks(now, startsAt) + 1;
  return {
    startsAt: addWeeks(startsAt, weekCount),
    endsAt: endsAt && addWeeks(endsAt, weekCount),
  };
}

export function getCopiedValues({ user, plan }) {
  const values = getSavedValues({ user, plan });
  return { ...values, ...getNextOccurrence(values, new Date()) };
}

/** Converts form values to the editable fields of the API. */
export function toPlanFields({
  vibeMode,
  startsAt,
  endsAt,
  spotText,
  pin,
  ...fields
}) {
  if (vibeMode) {
    return fields;
  }
  return {
    ...fields,
    ...pin,
    spotText,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt?.toISOString() ?? null,
  };
}

export function getChangedFields(savedValues, values) {
  const savedFields = toPlanFields(savedValues);
  return Object.fromEntries(
    Object.entries(toPlanFields(values)).filter(
      ([name, value]) => value !== savedFields[name],
    ),
  );
}
