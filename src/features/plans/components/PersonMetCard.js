import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, IconButton } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { swipeMember } from '../../discover/store/swipeActions';
import { ProfileCard } from './ProfileCard';

export function PersonMetCard({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, directChannelId } = person;
  const name = profile.firstName;
  // A like that is queued offline has not reached `person.isLiked` yet.
  const [wasLikedHere, setWasLikedHere] = useState(false);
  const like = useAction(async () =>
    setWasLikedHere(await swipeMember(profile.id, 'like')),
  );

  function renderControl() {
    if (directChannelId) {
      return (
        <Button
          size="small"
          variant="secondary"
          label={t('plans.actions.chat')}
          aria-label={t('plans.people.chatLabel', { name })}
          onPress={() =>
            navigation.navigate('Chat', { channelId: directChannelId })
          }
        />
      );
    }
    if (person.isLiked || wasLikedHere) {
      return (
        <Badge tone="success" icon="check" label={t('plans.people.liked')} />
      );
    }
    return (
      <IconButton
        variant="filled"
        icon="hand-wave"
        label={t('plans.people.likeLabel', { name })}
        loading={like.isPending}
        onPress={() => like.run()}
      />
    );
  }

  return <ProfileCard profile={profile} trailing={renderControl()} />;
}
