import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['NotificationPreferences']} Preferences */

/** @returns {Promise<Preferences>} */
export async function fetchNotificationPreferences() {
  const { data } = await apiClient.get('/me/notification-preferences');
  return data;
}

/** @param {Partial<Preferences>} changes */
export async function updateNotificationPreferences(changes) {
  await apiClient.patch('/me/notification-preferences', changes);
}

export async function fetchDataExport() {
  const { data } = await apiClient.get('/me/export');
  return data;
}

export async function deleteMe() {
  await apiClient.delete('/me');
}
