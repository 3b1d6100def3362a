import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  FormTextField,
} from '../../../../components/common';
import { spotSchema } from '../../model/schemas';
import { sendMessage } from '../../store/outboxActions';
import { LinkField } from './LinkField';

/** The form outlives the sheet, so closing it by accident loses no text. */
export function SpotSheet({ channelId, visible, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: yupResolver(spotSchema),
    defaultValues: { name: '', note: '', url: '' },
  });

  const submitSpot = handleSubmit(spot => {
    sendMessage({ channelId, kind: 'spot', content: { spot } });
    onClose();
    reset();
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('chat.spot.formTitle')}
      footer={<Button label={t('chat.spot.submit')} onPress={submitSpot} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('chat.spot.name')}
        icon="map-marker-outline"
        placeholder={t('chat.spot.namePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('note')}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('chat.spot.note')}
        icon="text-short"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('url')}
      />
      <LinkField
        control={control}
        name="url"
        label={t('chat.spot.link')}
        onSubmitEditing={submitSpot}
      />
    </BottomSheet>
  );
}
