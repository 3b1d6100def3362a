import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Sends Android's back button to `onBack`, where it would otherwise close the app. */
export function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
}
