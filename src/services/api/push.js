import { apiClient } from './client';

/** @param {import('./schema').components['schemas']['DeviceInputRequest']} device */
export async function registerDevice(device) {
  await apiClient.post('/me/devices', device);
}

export async function requestTestNotification() {
  await apiClient.post('/me/notifications/test');
}
