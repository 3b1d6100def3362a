import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ART, WELCOME_PORTRAITS } from '../../../assets/art';
import {
  Button,
  PosyMark,
  Screen,
  Text,
  Touchable,
} from '../../../components/common';
import { createStyles, radius, sizes, spacing } from '../../../constants/theme';
import { DocumentLinks } from '../../onboarding/components/DocumentLinks';
import { ProviderButtons } from '../components/ProviderButtons';
import { WelcomeCarousel } from '../components/WelcomeCarousel';

const SLIDES = [
  {
    key: 'friends',
    portrait: WELCOME_PORTRAITS[0],
    stickers: [ART.coffee, ART.sparkles],
  },
  {
    key: 'plans',
    portrait: WELCOME_PORTRAITS[2],
    stickers: [ART.brunch, ART.party],
  },
  {
    key: 'safety',
    portrait: WELCOME_PORTRAITS[1],
    stickers: [ART.shield, ART.bouquet],
  },
];
// The text, the buttons and the system bars need about this much of the window.
const RESERVED_HEIGHT = 484;
const MIN_CAROUSEL_HEIGHT = 140;
const MAX_CAROUSEL_HEIGHT = 400;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const carouselRef = useRef(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const slideKey = SLIDES[slideIndex].key;
  const carouselHeight = Math.min(
    MAX_CAROUSEL_HEIGHT,
    Math.max(MIN_CAROUSEL_HEIGHT, height - RESERVED_HEIGHT * fontScale),
  );

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <WelcomeCarousel
          ref={carouselRef}
          slides={SLIDES}
          width={width}
          height={carouselHeight}
          onChange={setSlideIndex}
        />
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <PosyMark />
            <Text variant="display" color="primary">
              {t('common.appName')}
            </Text>
          </View>
          <View aria-live="polite" style={styles.texts}>
            <Text role="heading" variant="heading" align="center">
              {t(`auth.welcome.slides.${slideKey}.title`)}
            </Text>
            <Text color="textSecondary" align="center">
              {t(`auth.welcome.slides.${slideKey}.body`)}
            </Text>
          </View>
          <Touchable
            aria-label={t('auth.welcome.nextSlide')}
            onPress={() => carouselRef.current.next()}
            style={styles.dots}
          >
            {SLIDES.map(({ key }) => (
              <View
                key={key}
                style={[styles.dot, key === slideKey && styles.activeDot]}
              />
            ))}
          </Touchable>
        </View>
        <View style={styles.actions}>
          <Button
            label={t('auth.welcome.continueWithEmail')}
            onPress={() => navigation.navigate('Email')}
          />
          <ProviderButtons />
        </View>
        <DocumentLinks>
          <Text variant="caption" color="textSecondary" align="center">
            {t('auth.welcome.audience')}
          </Text>
        </DocumentLinks>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingTop: spacing.sm },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  activeDot: { width: spacing.lg, backgroundColor: colors.primary },
  actions: { gap: spacing.ms, paddingHorizontal: spacing.lg },
}));
