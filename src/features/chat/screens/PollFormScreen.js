import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormScreen,
  FormTextField,
  SegmentedControl,
  Text,
  UnsavedChangesGuard,
} from '../../../components/common';
import { FormTimeField } from '../components/poll/FormTimeField';
import {
  EMPTY_OPTION,
  PollOptionFields,
} from '../components/poll/PollOptionFields';
import { RemovableField } from '../components/poll/RemovableField';
import { createPollContent, pollSchema } from '../model/schemas';
import { sendMessage } from '../store/outboxActions';
import { useChannel } from '../store/useChannelsStore';

const TOPICS = ['general', 'time', 'spot'];

export function PollFormScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { channelId } = useRoute().params;
  const isMeetup = Boolean(useChannel(channelId)?.plan.startsAt);
  const {
    control,
    handleSubmit,
    getValues,
    setValue,
    setFocus,
    clearErrors,
    formState: { isDirty, isSubmitSuccessful },
  } = useForm({
    resolver: yupResolver(pollSchema),
    defaultValues: {
      topic: 'general',
      question: '',
      options: [EMPTY_OPTION, EMPTY_OPTION],
      closesAt: null,
    },
  });
  const [topic, closesAt] = useWatch({ control, name: ['topic', 'closesAt'] });

  // Runs after the render that releases the unsaved-changes guard.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  function getDefaultQuestion(pollTopic) {
    return pollTopic === 'general'
      ? ''
      : t(`chat.poll.defaultQuestion.${pollTopic}`);
  }

  function changeTopic(newTopic) {
    if (getValues('question') === getDefaultQuestion(topic)) {
      setValue('question', getDefaultQuestion(newTopic));
    }
    setValue('topic', newTopic);
    clearErrors();
  }

  const submitPoll = handleSubmit(values => {
    sendMessage({
      channelId,
      kind: 'poll',
      content: { poll: createPollContent(values) },
    });
  });

  return (
    <FormScreen
      title={t('chat.poll.formTitle')}
      footer={
        <Button
          label={t('chat.poll.submit')}
          disabled={isSubmitSuccessful}
          onPress={submitPoll}
        />
      }
    >
      {isMeetup && (
        <SegmentedControl
          options={TOPICS.map(value => ({
            value,
            label: t(`chat.poll.topics.${value}`),
          }))}
          value={topic}
          onChange={changeTopic}
        />
      )}
      {topic !== 'general' && (
        <Text variant="small" color="textSecondary">
          {t('chat.poll.topicHint')}
        </Text>
      )}
      <FormTextField
        control={control}
        name="question"
        label={t('chat.poll.question')}
        placeholder={t('chat.poll.questionPlaceholder')}
      />
      <PollOptionFields control={control} topic={topic} setFocus={setFocus} />
      <RemovableField
        removeLabel={t('chat.poll.removeClosingTime')}
        onRemove={
          closesAt
            ? () => setValue('closesAt', null, { shouldValidate: true })
            : undefined
        }
      >
        <FormTimeField
          control={control}
          name="closesAt"
          label={t('chat.poll.closingTime')}
          placeholder={t('chat.poll.noClosingTime')}
        />
      </RemovableField>
      <UnsavedChangesGuard isDirty={isDirty && !isSubmitSuccessful} />
    </FormScreen>
  );
}
