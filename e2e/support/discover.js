import { expect } from '@playwright/test';

import { anonymousApi, createMember } from './api';

const NEIGHBOUR_SPACING_DEGREES = 0.01;

/** Creates members due north of `location`, so that its Discover stack shows them in this order. */
export async function createNeighbours(location, firstNames, fields = {}) {
  const members = [];
  for (const [index, firstName] of firstNames.entries()) {
    const lat = Number(
      (location.lat + (index + 1) * NEIGHBOUR_SPACING_DEGREES).toFixed(2),
    );
    members.push(
      await createMember({
        ...location,
        lat,
        firstName,
        portraitNumber: index + 4,
        ...fields,
      }),
    );
  }
  return members;
}

export function likeMember(member, target) {
  return member.api.post('/swipes', { toId: target.id, action: 'like' });
}

export function getSwipes(member) {
  return anonymousApi.get(`/dev/members/${member.id}/swipes`);
}

export function setUsedQuota(member, used) {
  return anonymousApi.put(`/dev/members/${member.id}/swipe-quota`, { used });
}

/** Locates the top card, or the Liked You tile, of the member named `firstName`. */
export function getCard(page, firstName) {
  return page.getByRole('button', { name: new RegExp(`^${firstName}, \\d+`) });
}

/** Drags the top card by `widthRatio` of its width and keeps holding it. */
export async function dragCard(page, widthRatio) {
  const { x, y, width, height } = await page
    .getByTestId('card-stack')
    .boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 3];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + width * widthRatio, startY, { steps: 12 });
}

export async function pressSwipeButton(page, firstName, buttonName) {
  await expect(getCard(page, firstName)).toBeVisible();
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}
