import { Avatar } from '../../../components/common';
import { CategoryArt } from '../../plans/components/CategoryArt';

/** Her friend's photo, or the art of the group's Plan. */
export function ChannelAvatar({ channel: { peer, plan }, size }) {
  if (peer) {
    return <Avatar uri={peer.avatarUrl} name={peer.firstName} size={size} />;
  }
  const category = plan.startsAt === null ? 'vibe' : plan.category;
  return <CategoryArt category={category} size={size} />;
}
