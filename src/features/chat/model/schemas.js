import * as yup from 'yup';

import rules from '../../../constants/rules.json';
import { createTextSchema } from '../../../utils/validation';

const { limits } = rules;

function createRequiredTextSchema(maxGraphemes) {
  return createTextSchema({ maxGraphemes, requiredMessage: 'errors.required' });
}

const linkSchema = yup
  .string()
  .trim()
  .max(limits.urlLength, 'errors.too_long')
  .matches(/^https:\/\/[^\s/.]+\.\S+$/i, {
    message: 'chat.invalidLink',
    excludeEmptyString: true,
  });

const futureDateSchema = yup
  .date()
  .nullable()
  .test('is-future', 'chat.poll.pastTime', date => !date || date > new Date());

export const spotSchema = yup.object({
  name: createRequiredTextSchema(limits.spotNameLength),
  note: createTextSchema({ maxGraphemes: limits.spotNoteLength }),
  url: linkSchema,
});

export const songSchema = yup.object({
  title: createRequiredTextSchema(limits.songTitleLength),
  url: linkSchema.required('errors.required'),
});

function createOptionsSchema(fieldName, fieldSchema, getComparisonKey) {
  return yup
    .array(yup.object({ [fieldName]: fieldSchema }))
    .min(limits.minPollOptionCount)
    .max(limits.maxPollOptionCount)
    .test('is-distinct', (options, { createError, path }) => {
      const keys = options.map(option => getComparisonKey(option[fieldName]));
      const duplicateIndex = keys.findIndex(
        (key, index) => key && keys.indexOf(key) < index,
      );
      return (
        duplicateIndex === -1 ||
        createError({
          path: `${path}[${duplicateIndex}].${fieldName}`,
          message: 'chat.poll.duplicateOption',
        })
      );
    });
}

const textOptionsSchema = createOptionsSchema(
  'text',
  createRequiredTextSchema(limits.pollOptionLength),
  text => text.toLowerCase(),
);

const timeOptionsSchema = createOptionsSchema(
  'startsAt',
  futureDateSchema.required('errors.required'),
  date => date?.getTime(),
);

export const pollSchema = yup.object({
  topic: yup.string().required(),
  question: createRequiredTextSchema(limits.pollQuestionLength),
  options: yup
    .array()
    .when('topic', ([topic]) =>
      topic === 'time' ? timeOptionsSchema : textOptionsSchema,
    ),
  closesAt: futureDateSchema,
});

/** Converts valid form values to the `poll` of a `message` event. */
export function createPollContent({ topic, question, options, closesAt }) {
  return {
    topic,
    question,
    options: options.map(({ text, startsAt }) =>
      topic === 'time' ? { startsAt: startsAt.toISOString() } : { text },
    ),
    closesAt: closesAt?.toISOString() ?? null,
  };
}
