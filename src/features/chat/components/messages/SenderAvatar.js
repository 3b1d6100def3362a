import { Avatar } from '../../../../components/common';
import { sizes } from '../../../../constants/theme';
import { getSenderName } from '../../model/messageText';
import { selectGroup, useGroupsStore } from '../../store/useGroupsStore';

/** Prefers the member list's URL, since the one in a cached message expires. */
export function SenderAvatar({ message }) {
  const { channelId, sender } = message;
  const memberAvatarUrl = useGroupsStore(
    state =>
      selectGroup(state, channelId).members.find(({ id }) => id === sender?.id)
        ?.avatarUrl,
  );
  return (
    <Avatar
      uri={memberAvatarUrl ?? sender?.avatarUrl}
      name={getSenderName(message)}
      size={sizes.avatarXs}
    />
  );
}
