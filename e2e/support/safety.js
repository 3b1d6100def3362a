const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates a meetup at the host's location, which each of `guests` joins. */
export async function createSharedPlan({
  host,
  guests,
  title = 'Sunday picnic',
}) {
  const plan = await host.api.post('/plans', {
    clientId: crypto.randomUUID(),
    title,
    category: 'outdoors',
    description: 'Bring a blanket.',
    startsAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    areaName: 'City park',
    lat: host.user.lat,
    lng: host.user.lng,
    capacity: 6,
    autoApprove: true,
    vibeMode: false,
  });
  for (const guest of guests) {
    await guest.api.post(`/plans/${plan.id}/join`);
  }
  return plan;
}
