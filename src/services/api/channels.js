import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Channel'][]>} the chats of every page */
export async function fetchAllChannels() {
  const channels = [];
  let cursor;
  do {
    const { data } = await apiClient.get('/channels', { params: { cursor } });
    channels.push(...data.results);
    cursor = data.next;
  } while (cursor);
  return channels;
}

/** @returns {Promise<Schemas['Channel']>} */
export async function fetchChannel(channelId) {
  const { data } = await apiClient.get(`/channels/${channelId}`);
  return data;
}

/** @returns {Promise<Schemas['Channel']>} */
export async function updateChannel(channelId, { isMuted }) {
  const { data } = await apiClient.patch(`/channels/${channelId}`, { isMuted });
  return data;
}

/** @returns {Promise<Schemas['MessagePage']>} */
export async function fetchMessages(channelId, { before, limit } = {}) {
  const { data } = await apiClient.get(`/channels/${channelId}/messages`, {
    params: { before, limit },
  });
  return data;
}

/** @returns {Promise<Schemas['MessageChanges']>} */
export async function fetchChanges(channelId, afterRevision) {
  const { data } = await apiClient.get(`/channels/${channelId}/changes`, {
    params: { afterRevision },
  });
  return data;
}

/** @returns {Promise<Schemas['ChannelMember'][]>} */
export async function fetchChannelMembers(channelId) {
  const { data } = await apiClient.get(`/channels/${channelId}/members`);
  return data.results;
}

/** @returns {Promise<Schemas['PlaylistItem'][]>} */
export async function fetchPlaylist(channelId) {
  const { data } = await apiClient.get(`/channels/${channelId}/playlist`);
  return data.results;
}

/** @returns {Promise<Schemas['PlaylistItem']>} */
export async function createPlaylistItem(channelId, { title, url }) {
  const { data } = await apiClient.post(`/channels/${channelId}/playlist`, {
    title,
    url,
  });
  return data;
}

export async function deletePlaylistItem(channelId, itemId) {
  await apiClient.delete(`/channels/${channelId}/playlist/${itemId}`);
}
