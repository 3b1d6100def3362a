import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { Spinner } from '../../../components/common';
import { createStyles, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { swipeMember } from '../../discover/store/swipeActions';
import { useLikesStore } from '../store/useLikesStore';
import { LikeTile } from './LikeTile';
import { TILE_MARGIN } from './TileGrid';

export function LikesGrid({ profiles, request }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const loadMore = useAction(useLikesStore(state => state.loadMoreLikes));

  const renderProfile = ({ item: profile }) => (
    <View style={styles.cell}>
      <LikeTile
        profile={profile}
        onOpen={() =>
          navigation.navigate('MemberProfile', { userId: profile.id })
        }
        onSwipe={action => swipeMember(profile.id, action)}
      />
    </View>
  );

  return (
    <FlashList
      data={profiles}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={renderProfile}
      refreshing={request.isRefreshing}
      onRefresh={request.refresh}
      onEndReached={() => loadMore.run()}
      ListFooterComponent={loadMore.isPending ? <Spinner /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(() => ({
  content: {
    paddingHorizontal: spacing.md - TILE_MARGIN,
    paddingBottom: spacing.md,
  },
  cell: { padding: TILE_MARGIN },
}));
