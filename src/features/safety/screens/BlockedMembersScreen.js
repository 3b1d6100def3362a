import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../../../assets/art';
import {
  Avatar,
  Button,
  ConfirmSheet,
  EmptyState,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenState,
  Spinner,
} from '../../../components/common';
import { sizes } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useLoader } from '../../../hooks/useLoader';
import { formatDate } from '../../../i18n/format';
import { useSafetyStore } from '../store/useSafetyStore';

/** The avatar is an initial, because the API returns no photo of a blocked member. */
function BlockRow({ block: { user, createdAt }, onUnblock }) {
  const { t } = useTranslation();
  const name = user.firstName || t('common.deletedMember');
  return (
    <ListRow
      leading={<Avatar name={user.firstName} size={sizes.headerButton} />}
      title={name}
      subtitle={t('safety.blocked.since', { date: formatDate(createdAt) })}
      accessory={
        <Button
          variant="secondary"
          size="small"
          label={t('safety.blocked.unblock')}
          aria-label={t('safety.blocked.unblockMember', { name })}
          onPress={() => onUnblock({ id: user.id, name })}
        />
      }
    />
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const { blocks, blocksCursor, loadBlocks, loadMoreBlocks, unblockMember } =
    useSafetyStore();
  const request = useLoader(loadBlocks);
  const nextPage = useAction(loadMoreBlocks);
  const [selectedMember, setSelectedMember] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmUnblock(member) {
    setSelectedMember(member);
    setIsConfirming(true);
  }

  return (
    <Screen>
      <ScreenHeader title={t('safety.blocked.title')} />
      <ScreenState
        request={request}
        hasContent={blocks.length > 0}
        empty={
          <EmptyState
            art={ART.shield}
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
          />
        }
      >
        <FlashList
          data={blocks}
          keyExtractor={block => block.user.id}
          renderItem={({ item }) => (
            <BlockRow block={item} onUnblock={confirmUnblock} />
          )}
          onEndReached={() => blocksCursor && nextPage.run()}
          ListFooterComponent={nextPage.isPending ? <Spinner /> : null}
        />
      </ScreenState>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('safety.blocked.confirmTitle', { name: selectedMember?.name })}
        message={t('safety.blocked.confirmMessage')}
        confirmLabel={t('safety.blocked.unblock')}
        onConfirm={() => unblockMember(selectedMember.id)}
      />
    </Screen>
  );
}
