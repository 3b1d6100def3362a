import { apiClient } from './client';

export async function deleteMatch(userId) {
  await apiClient.delete(`/matches/${userId}`);
}
