import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../../assets/art';
import { EmptyState } from '../../../../components/common';

/** @param {{ reason: 'unverified' | 'search' | 'direct' | 'group' | 'all' }} props */
export function EmptyChats({ reason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findFriends = {
    label: t('chat.list.findFriends'),
    onPress: () => navigation.navigate('Discover'),
  };
  const browsePlans = {
    label: t('chat.list.browsePlans'),
    onPress: () => navigation.navigate('Plans'),
  };
  const propsByReason = {
    unverified: {
      art: ART.hourglass,
      title: t('chat.list.pendingTitle'),
      message: t('chat.list.pendingMessage'),
      action: findFriends,
    },
    search: {
      art: ART.search,
      title: t('chat.list.noResultsTitle'),
      message: t('chat.list.noResultsMessage'),
    },
    direct: {
      art: ART.wave,
      title: t('chat.list.noFriendsTitle'),
      message: t('chat.list.noFriendsMessage'),
      action: findFriends,
    },
    group: {
      art: ART.calendar,
      title: t('chat.list.noGroupsTitle'),
      message: t('chat.list.noGroupsMessage'),
      action: browsePlans,
    },
    all: {
      art: ART.chat,
      title: t('chat.list.emptyTitle'),
      message: t('chat.list.emptyMessage'),
      action: findFriends,
      secondaryAction: browsePlans,
    },
  };
  return <EmptyState {...propsByReason[reason]} />;
}
