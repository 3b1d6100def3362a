import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  statusCodes,
} from '@react-native-google-signin/google-signin';

import { createIdentity } from './identity';
import { setPlatform } from './testing/setPlatform';

const CONFIG = {
  googleWebClientId: 'web-client',
  googleIosClientId: 'ios-client',
  appleServiceId: 'app.posy.signin',
  appleRedirectUri: 'https://posy.test/apple',
};

afterEach(() => jest.restoreAllMocks());

describe('Apple on iOS', () => {
  test('returns the token with its raw nonce', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'raw-nonce',
      authorizationCode: 'code',
      fullName: { givenName: 'Ana' },
    });

    expect(await createIdentity(CONFIG).signInWithApple()).toEqual({
      identityToken: 'token',
      nonce: 'raw-nonce',
      authorizationCode: 'code',
      firstName: 'Ana',
    });
  });

  test('returns null when it is cancelled', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await createIdentity(CONFIG).signInWithApple()).toBeNull();
  });

  test('rejects with failed on any other error', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1000' });

    await expect(
      createIdentity(CONFIG).signInWithApple(),
    ).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('Apple on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('returns the token of a returning member, who has no name', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'token',
      nonce: 'raw',
      code: 'code',
    });

    expect(await createIdentity(CONFIG).signInWithApple()).toEqual({
      identityToken: 'token',
      nonce: 'raw',
      authorizationCode: 'code',
      firstName: null,
    });
  });

  test('returns null when it is cancelled', async () => {
    appleAuthAndroid.signIn.mockRejectedValue(
      new Error('E_SIGNIN_CANCELLED_ERROR'),
    );

    expect(await createIdentity(CONFIG).signInWithApple()).toBeNull();
  });

  test('is unavailable without a Services ID', () => {
    expect(
      createIdentity({ ...CONFIG, appleServiceId: '' }).isAppleAvailable,
    ).toBe(false);
  });
});

describe('Google', () => {
  test('returns the ID token', async () => {
    jest.spyOn(GoogleSignin, 'signIn').mockResolvedValue({
      type: 'success',
      data: { idToken: 'token', user: { givenName: 'Ana' } },
    });

    expect(await createIdentity(CONFIG).signInWithGoogle()).toEqual({
      identityToken: 'token',
      firstName: 'Ana',
    });
  });

  test('returns null when it is cancelled', async () => {
    jest
      .spyOn(GoogleSignin, 'signIn')
      .mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createIdentity(CONFIG).signInWithGoogle()).toBeNull();
  });

  test('rejects with unavailable without Play Services', async () => {
    jest
      .spyOn(GoogleSignin, 'hasPlayServices')
      .mockRejectedValue({ code: statusCodes.PLAY_SERVICES_NOT_AVAILABLE });

    await expect(
      createIdentity(CONFIG).signInWithGoogle(),
    ).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('is unavailable on iOS without an iOS client id', () => {
    expect(
      createIdentity({ ...CONFIG, googleIosClientId: '' }).isGoogleAvailable,
    ).toBe(false);
  });
});
