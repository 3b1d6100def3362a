/** A member as `GET /discover` returns her. Her id is her name in lower case. */
export function buildProfile(firstName, overrides) {
  const id = firstName.toLowerCase();
  return {
    id,
    firstName,
    age: 29,
    bio: 'Always up for a walk.',
    vibe: 'chill',
    interests: ['coffee', 'hiking', 'yoga'],
    sharedInterests: ['coffee', 'hiking'],
    distanceKm: 3,
    photos: [1, 2].map(number => ({
      id: `${id}-${number}`,
      url: `/media/${id}-${number}`,
      thumbnailUrl: `/media/${id}-${number}/thumbnail`,
    })),
    ...overrides,
  };
}

export function buildQuota(remaining) {
  return { remaining, resetsAt: '2100-01-01T00:00:00Z' };
}
