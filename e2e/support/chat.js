import { randomUUID } from 'node:crypto';
import { on } from 'node:events';

import { expect } from '@playwright/test';
import { addDays } from 'date-fns';
import WebSocket from 'ws';

import { createMatch, createMember, getDemoMember } from './api';
import { API_URL } from './environment';

/** Two new members who have matched, and their chat. */
export async function createFriends() {
  const ana = await createMember({ firstName: 'Ana' });
  const bea = await createMember({ firstName: 'Bea' });
  const { match } = await createMatch(ana, bea);
  return { ana, bea, channelId: match.channelId };
}

/** A Plan in three days, with a new host and one new guest, and its chat. */
export async function createGroup(planFields = {}) {
  const host = await createMember({ firstName: 'Hana' });
  const guest = await createMember({ firstName: 'Gia' });
  const plan = await host.api.post('/plans', {
    clientId: randomUUID(),
    title: 'Sunday sketching',
    category: 'other',
    startsAt: addDays(new Date(), 3).toISOString(),
    areaName: 'Ribeira',
    lat: 41.14,
    lng: -8.61,
    capacity: 6,
    autoApprove: true,
    ...planFields,
  });
  await guest.api.post(`/plans/${plan.id}/join`);
  return { host, guest, plan, channelId: plan.channelId };
}

/** Sends client events in order over a socket of `member`, and resolves the last `ack`'s message. */
export async function sendEvents(member, events) {
  const socket = new WebSocket(
    `${API_URL.replace(/^http/, 'ws')}/ws?token=${member.token}`,
  );
  const unsentEvents = [...events];
  try {
    for await (const [data] of on(socket, 'message')) {
      const frame = JSON.parse(data);
      if (frame.type === 'error') {
        throw new Error(`The server refused an event: ${data}`);
      }
      if (frame.type === 'ready' || frame.type === 'ack') {
        if (unsentEvents.length === 0) {
          return frame.message;
        }
        socket.send(
          JSON.stringify({ clientId: randomUUID(), ...unsentEvents.shift() }),
        );
      }
    }
  } finally {
    socket.close();
  }
}

export function postMessage(member, channelId, fields) {
  return sendEvents(member, [{ type: 'message', channelId, ...fields }]);
}

export function postTexts(member, channelId, texts) {
  return sendEvents(
    member,
    texts.map(text => ({ type: 'message', channelId, kind: 'text', text })),
  );
}

/** The chat's newest messages on the server, oldest first. */
export async function fetchMessages(member, channelId) {
  const { results } = await member.api.get(`/channels/${channelId}/messages`);
  return results.reverse();
}

/** The options of `openApp` that open a chat. */
export function getChatRoute(channelId, options) {
  return { route: 'Chat', params: { channelId }, ...options };
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function typeAndSend(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** The bubble whose accessible name starts with `label`, such as `Ana: Hello`. */
export function getBubble(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label} ·`) });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

export async function openChats(openApp, member, beforeLoad) {
  const page = await openApp(member, { beforeLoad });
  await page.getByRole('tab', { name: 'Chats' }).click();
  return page;
}

/** Opening a chat marks it read, so `title` must name a demo chat with nothing unread for the member. */
export async function openDemoChat(openApp, firstName, title) {
  const page = await openChats(openApp, await getDemoMember(firstName));
  await pressButton(page, new RegExp(`^${title} ·`));
  await expect(getComposer(page)).toBeVisible();
  return page;
}
