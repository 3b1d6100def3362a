import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ART } from '../../assets/art';
import { spacing } from '../../constants/theme';
import { useConnectivityStore } from '../../store/connectivityStore';
import { getErrorMessage } from '../../utils/errors';
import { Banner, OfflineBanner } from './Banner';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** Chooses between content, skeleton, offline, error and empty for a `useLoader` request. */
export function ScreenState({
  request,
  hasContent,
  empty = null,
  skeleton = <SkeletonList />,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore(state => state.isOnline);
  const { error, isLoading, isRevalidating, reload } = request;
  const retryAction = { label: t('common.retry'), onPress: () => reload() };

  if (hasContent) {
    return (
      <View style={styles.container}>
        <OfflineBanner style={styles.banner} />
        {error && isOnline && (
          <Banner
            tone="warning"
            icon="alert-circle-outline"
            message={t('screenState.refreshFailed')}
            action={retryAction}
            style={styles.banner}
          />
        )}
        {children}
      </View>
    );
  }
  if (isLoading && !isRevalidating) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.container, styles.clipped]}
      >
        {skeleton}
      </View>
    );
  }
  if (error) {
    return (
      <EmptyState
        art={isOnline ? ART.error : ART.offline}
        title={
          isOnline ? t('screenState.errorTitle') : t('screenState.offlineTitle')
        }
        message={
          isOnline ? getErrorMessage(error) : t('screenState.offlineMessage')
        }
        action={retryAction}
      />
    );
  }
  return empty;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  clipped: { overflow: 'hidden' },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
