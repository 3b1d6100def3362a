import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { DeviceError } from '../DeviceError';

// On both platforms the Apple library generates the nonce, sends its SHA-256 and returns it raw.

async function requestAppleCredentialOnIos() {
  const credential = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return {
    identityToken: credential.identityToken,
    nonce: credential.nonce,
    authorizationCode: credential.authorizationCode,
    firstName: credential.fullName?.givenName ?? null,
  };
}

async function requestAppleCredentialOnAndroid({
  appleServiceId,
  appleRedirectUri,
}) {
  appleAuthAndroid.configure({
    clientId: appleServiceId,
    redirectUri: appleRedirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const credential = await appleAuthAndroid.signIn();
  return {
    identityToken: credential.id_token,
    nonce: credential.nonce,
    authorizationCode: credential.code,
    firstName: credential.user?.name?.firstName ?? null,
  };
}

function isAppleCancellation(error) {
  // The Android module passes its code as the rejection's message.
  return Platform.OS === 'ios'
    ? error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

async function signInWithApple(identityConfig) {
  try {
    return Platform.OS === 'ios'
      ? await requestAppleCredentialOnIos()
      : await requestAppleCredentialOnAndroid(identityConfig);
  } catch (error) {
    if (isAppleCancellation(error)) {
      return null;
    }
    throw new DeviceError(
      'failed',
      `Apple sign-in failed: code=${error.code}`,
      { cause: error },
    );
  }
}

async function signInWithGoogle({ googleWebClientId, googleIosClientId }) {
  try {
    GoogleSignin.configure({
      webClientId: googleWebClientId,
      iosClientId: googleIosClientId,
    });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    // Posy keeps its own session. Ending Google's shows the account chooser again next time.
    await GoogleSignin.signOut();
    return {
      identityToken: response.data.idToken,
      firstName: response.data.user.givenName,
    };
  } catch (error) {
    const code =
      error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
        ? 'unavailable'
        : 'failed';
    throw new DeviceError(code, `Google sign-in failed: code=${error.code}`, {
      cause: error,
    });
  }
}

export function createIdentity(identityConfig) {
  const {
    appleServiceId,
    appleRedirectUri,
    googleWebClientId,
    googleIosClientId,
  } = identityConfig;
  const isIos = Platform.OS === 'ios';
  return {
    isAppleAvailable: isIos
      ? appleAuth.isSupported
      : Boolean(appleServiceId && appleRedirectUri),
    isGoogleAvailable: Boolean(
      googleWebClientId && (!isIos || googleIosClientId),
    ),
    signInWithApple: () => signInWithApple(identityConfig),
    signInWithGoogle: () => signInWithGoogle(identityConfig),
  };
}
