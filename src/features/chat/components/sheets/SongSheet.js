import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ErrorText,
  FormTextField,
} from '../../../../components/common';
import rules from '../../../../constants/rules.json';
import { useAction } from '../../../../hooks/useAction';
import { applyFieldErrors, getErrorMessage } from '../../../../utils/errors';
import { songSchema } from '../../model/schemas';
import { useGroupsStore } from '../../store/useGroupsStore';
import { LinkField } from './LinkField';

export function SongSheet({ channelId, visible, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: yupResolver(songSchema),
    defaultValues: { title: '', url: '' },
  });
  const { run, isPending, error } = useAction(
    async song => {
      await useGroupsStore.getState().addSong(channelId, song);
      onClose();
      reset();
    },
    { onError: failure => applyFieldErrors(failure, setError) },
  );
  const submitSong = handleSubmit(song => run(song));

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('chat.playlist.add')}
      footer={
        <>
          <ErrorText>{error && getErrorMessage(error)}</ErrorText>
          <Button
            label={t('chat.playlist.submit')}
            loading={isPending}
            onPress={submitSong}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('chat.playlist.title')}
        icon="music-note"
        maxGraphemes={rules.limits.songTitleLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('url')}
      />
      <LinkField
        control={control}
        name="url"
        label={t('chat.playlist.link')}
        onSubmitEditing={submitSong}
      />
    </BottomSheet>
  );
}
