import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';

// Babel inlines each EXPO_PUBLIC_ variable at build time, and only when it is named in full.

export function getReleaseApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL=${apiUrl} must be an https:// address`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

export function getIdentityConfig() {
  return {
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    appleServiceId: process.env.EXPO_PUBLIC_APPLE_SERVICE_ID,
    appleRedirectUri: process.env.EXPO_PUBLIC_APPLE_REDIRECT_URI,
  };
}

export function createConfig({ apiUrl }) {
  return {
    apiUrl,
    supportEmail:
      process.env.EXPO_PUBLIC_SUPPORT_EMAIL || 'support@posy.example',
    // Apple Maps needs no key. Google Maps crashes the Android app when it mounts without one.
    isMapAvailable:
      Platform.OS === 'ios' ||
      Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
    appVersion: nativeApplicationVersion,
  };
}
