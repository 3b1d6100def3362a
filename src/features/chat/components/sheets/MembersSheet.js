import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Banner,
  BottomSheet,
  ListRow,
  SheetRows,
  SkeletonList,
} from '../../../../components/common';
import { sizes } from '../../../../constants/theme';
import { useLoader } from '../../../../hooks/useLoader';
import { useCurrentUser } from '../../../../store/sessionStore';
import { getErrorMessage } from '../../../../utils/errors';
import { selectGroup, useGroupsStore } from '../../store/useGroupsStore';

const SKELETON_ROW_COUNT = 3;

function MemberList({ channelId, onSelect }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const members = useGroupsStore(
    state => selectGroup(state, channelId).members,
  );
  const request = useLoader(
    useCallback(
      () => useGroupsStore.getState().loadMembers(channelId),
      [channelId],
    ),
  );

  if (members.length === 0) {
    return request.error ? (
      <Banner
        tone="warning"
        message={getErrorMessage(request.error)}
        action={{ label: t('common.retry'), onPress: request.reload }}
      />
    ) : (
      <SkeletonList rowCount={SKELETON_ROW_COUNT} />
    );
  }
  return (
    <SheetRows>
      {members.map(({ id, firstName, avatarUrl, isHost }) => (
        <ListRow
          key={id}
          title={id === user.id ? t('common.you') : firstName}
          leading={
            <Avatar uri={avatarUrl} name={firstName} size={sizes.avatarSm} />
          }
          trailing={
            isHost ? (
              <Badge tone="primary" label={t('chat.menu.host')} />
            ) : undefined
          }
          onPress={id === user.id ? undefined : () => onSelect(id)}
        />
      ))}
    </SheetRows>
  );
}

export function MembersSheet({ channelId, visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedUserId = useRef(null);

  function selectMember(userId) {
    selectedUserId.current = userId;
    onClose();
  }

  function openSelectedProfile() {
    const userId = selectedUserId.current;
    selectedUserId.current = null;
    if (userId) {
      navigation.navigate('MemberProfile', { userId });
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      onClosed={openSelectedProfile}
      title={t('chat.menu.members')}
    >
      <MemberList channelId={channelId} onSelect={selectMember} />
    </BottomSheet>
  );
}
