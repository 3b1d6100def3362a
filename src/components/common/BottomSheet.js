import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform, ScrollView, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyles,
  durations,
  radius,
  spacing,
} from '../../constants/theme';
import { useRegisterModal } from '../../store/modalStore';
import { ScrollEdge, useScrollEdges } from './ScrollEdge';
import { Text } from './Text';

const SLIDE_DISTANCE = 240;
const HANDLE_WIDTH = 40;

/**
 * `onClose` asks the parent to clear `visible`. `onClosed` runs once the sheet
 * has left the screen: iOS cannot present another modal before that.
 * `onBack` handles Android's back button and VoiceOver's escape gesture.
 */
export function BottomSheet({
  visible,
  onClose,
  onClosed,
  title,
  label = title,
  headerAction,
  footer,
  scrollable = true,
  dismissible = true,
  onBack = dismissible ? onClose : undefined,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isScrolled, isOverflowing, scrollProps } = useScrollEdges();
  const sheetRef = useRef(null);
  const isOpenRef = useRef(false);
  const [slideOffset] = useState(() => new Animated.Value(0));

  const [isOnScreen, setIsOnScreen] = useState(false);
  useRegisterModal(isOnScreen);

  // The library's drag handler keeps the callbacks of the first render.
  const latestProps = useRef(null);
  useEffect(() => {
    latestProps.current = { visible, onClose, onClosed };
  });

  useEffect(() => {
    if (visible) {
      isOpenRef.current = true;
      sheetRef.current.open();
    } else if (isOpenRef.current) {
      sheetRef.current.close();
    }
  }, [visible]);

  function handleOpen() {
    setIsOnScreen(true);
    // The library animates a fixed height; this sheet fits its content and slides instead.
    if (!isMotionReduced) {
      slideOffset.setValue(SLIDE_DISTANCE);
      Animated.timing(slideOffset, {
        toValue: 0,
        duration: durations.normal,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    }
  }

  function handleClosed() {
    setIsOnScreen(isOpenRef.current);
    latestProps.current.onClosed?.();
  }

  function handleHide() {
    isOpenRef.current = false;
    if (latestProps.current.visible) {
      latestProps.current.onClose();
    }
    // Modal has no onDismiss on Android.
    if (Platform.OS === 'android') {
      handleClosed();
    }
  }

  return (
    <RBSheet
      ref={sheetRef}
      openDuration={0}
      closeDuration={0}
      draggable={dismissible}
      closeOnPressMask={dismissible}
      onOpen={handleOpen}
      onClose={handleHide}
      customStyles={{
        wrapper: [styles.backdrop, { paddingTop: insets.top + spacing.md }],
        container: [
          styles.sheet,
          !dismissible && styles.handleSpace,
          { top: slideOffset },
        ],
        draggableIcon: styles.handle,
      }}
      customModalProps={{
        'aria-label': label,
        animationType: isMotionReduced ? 'none' : 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: () => onBack?.(),
        onDismiss: handleClosed,
      }}
      // Android draws edge to edge, so its window does not resize for the keyboard either.
      customAvoidingViewProps={{
        behavior: 'padding',
        keyboardVerticalOffset: -insets.bottom,
      }}
    >
      <View
        onAccessibilityEscape={onBack}
        style={[styles.body, { paddingBottom: insets.bottom + spacing.ms }]}
      >
        {Boolean(title) && (
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {headerAction}
          </View>
        )}
        <ScrollEdge isVisible={isScrolled && isOverflowing} />
        {scrollable ? (
          <ScrollView
            {...scrollProps}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.scroll, styles.content]}>{children}</View>
        )}
        {footer && (
          <>
            <ScrollEdge isVisible={isOverflowing} />
            <View style={styles.footer}>{footer}</View>
          </>
        )}
      </View>
    </RBSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    width: HANDLE_WIDTH,
    height: spacing.xs,
    backgroundColor: colors.outline,
  },
  handleSpace: { paddingTop: spacing.lg },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  footer: {
    gap: spacing.ms,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
