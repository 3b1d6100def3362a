import { randomUUID } from 'node:crypto';

import { createEmitter } from '../services/createEmitter';
import {
  createFakeCachedImage,
  FakeDateTimePicker,
  FakeGradient,
  FakeMapView,
} from './fakeComponents';

const PHOTO = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
  width: 1200,
  height: 1600,
};

const VOICE_NOTE = {
  uri: 'file:///cache/voice-note.m4a',
  name: 'voice-note.m4a',
  type: 'audio/mp4',
  durationMs: 3000,
};

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

function createPermissionMocks() {
  return {
    getPermission: createAsyncMock('granted'),
    requestPermission: createAsyncMock('granted'),
  };
}

function createFakePush() {
  const pushes = createEmitter();
  return {
    register: createAsyncMock(),
    send: createAsyncMock(),
    onReceive: jest.fn(pushes.subscribe),
    emit: pushes.emit,
  };
}

function createFakeNotifications() {
  const presses = createEmitter();
  return {
    ...createPermissionMocks(),
    display: createAsyncMock(),
    schedule: createAsyncMock(),
    getScheduledIds: createAsyncMock([]),
    cancel: createAsyncMock(),
    cancelAll: createAsyncMock(),
    onPress: jest.fn(presses.subscribe),
    emitPress: presses.emit,
  };
}

function createFakeAudio() {
  const startRecording = createAsyncMock();
  const play = createAsyncMock();
  return {
    ...createPermissionMocks(),
    startRecording,
    stopRecording: createAsyncMock(VOICE_NOTE),
    cancelRecording: createAsyncMock(),
    play,
    pausePlayback: createAsyncMock(),
    resumePlayback: createAsyncMock(),
    stopPlayback: createAsyncMock(),
    emitRecordingProgress: progress =>
      startRecording.mock.lastCall[0].onProgress(progress),
    emitPlaybackProgress: progress =>
      play.mock.lastCall[1].onProgress(progress),
    emitPlaybackEnd: () => play.mock.lastCall[1].onEnd(),
  };
}

function createDefaultServices() {
  return {
    config: {
      apiUrl: 'https://api.posy.test',
      supportEmail: 'support@posy.test',
      isMapAvailable: true,
      appVersion: '1.0.0',
    },
    billing: {
      getProducts: createAsyncMock([]),
      purchase: createAsyncMock(null),
      restore: createAsyncMock([]),
      entitlement: createAsyncMock(null),
    },
    push: createFakePush(),
    notifications: createFakeNotifications(),
    location: {
      ...createPermissionMocks(),
      getPosition: createAsyncMock({ lat: 38.72, lng: -9.14 }),
    },
    imagePicker: {
      pickPhotos: createAsyncMock([PHOTO]),
      takePhoto: createAsyncMock(PHOTO),
      takeSelfie: createAsyncMock(PHOTO),
    },
    files: {
      getUploadPart: jest.fn(async ({ uri, name, type }) => ({
        uri,
        name,
        type,
      })),
      remove: createAsyncMock(),
    },
    audio: createFakeAudio(),
    identity: {
      isAppleAvailable: true,
      isGoogleAvailable: true,
      signInWithApple: createAsyncMock({
        identityToken: 'apple-token',
        nonce: 'raw-nonce',
        authorizationCode: 'apple-code',
        firstName: null,
      }),
      signInWithGoogle: createAsyncMock({
        identityToken: 'google-token',
        firstName: null,
      }),
    },
    calendar: { addEvent: createAsyncMock() },
    haptics: {
      playImpact: jest.fn(),
      playSuccess: jest.fn(),
      playSelection: jest.fn(),
    },
    clipboard: { copyText: createAsyncMock() },
    share: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      removeSharedFiles: createAsyncMock(),
    },
    system: {
      openSettings: createAsyncMock(),
      openUrl: createAsyncMock(),
      isRtl: false,
      setRtl: jest.fn(),
      restartApp: createAsyncMock(),
      createUuid: jest.fn(() => randomUUID()),
      hideSplashScreen: jest.fn(),
    },
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    CachedImage: createFakeCachedImage(),
    Gradient: FakeGradient,
  };
}

/** Returns services that succeed. `overrides` replaces single members: `{location: {getPosition}}`. */
export function createFakeServices(overrides = {}) {
  const services = createDefaultServices();
  for (const [name, override] of Object.entries(overrides)) {
    const isComponent = typeof override === 'function';
    services[name] = isComponent
      ? override
      : { ...services[name], ...override };
  }
  return services;
}
