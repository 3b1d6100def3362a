import { act } from '@testing-library/react-native';

import { useConnectivityStore } from '../store/connectivityStore';
import { useSessionStore } from '../store/sessionStore';

/** A verified free member, as GET /me returns her. */
export function buildUser(overrides) {
  return {
    id: 'me',
    email: 'amara@example.com',
    firstName: 'Amara',
    birthDate: '1995-05-04',
    age: 31,
    bio: 'New in town.',
    vibe: 'chill',
    interests: ['coffee', 'hiking', 'books'],
    photos: [],
    state: 'verified',
    isPremium: false,
    premiumUntil: null,
    isPaused: false,
    language: 'en',
    timeZone: 'Europe/Lisbon',
    lat: 38.72,
    lng: -9.14,
    cityName: 'Lisbon',
    verification: null,
    restriction: null,
    warning: null,
    ...overrides,
  };
}

export function signInAs(overrides) {
  const user = buildUser(overrides);
  useSessionStore.getState().signIn({ token: `token-${user.id}`, user });
  return user;
}

export function setOnline(isOnline) {
  act(() => useConnectivityStore.setState({ isOnline }));
}
