import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./schema').operations['listPlans']['parameters']['query']} params
 * @returns {Promise<Schemas['PlanPage']>}
 */
export async function fetchNearbyPlans(params) {
  const { data } = await apiClient.get('/plans', { params });
  return data;
}

/**
 * @param {import('./schema').operations['listMyPlans']['parameters']['query']} params
 * @returns {Promise<Schemas['PlanPage']>}
 */
export async function fetchMyPlans(params) {
  const { data } = await apiClient.get('/me/plans', { params });
  return data;
}

/** @returns {Promise<Schemas['PlanDetail']>} */
export async function fetchPlan(planId) {
  const { data } = await apiClient.get(`/plans/${planId}`);
  return data;
}

/**
 * @param {Schemas['NewPlanRequest']} newPlan
 * @returns {Promise<{plan: Schemas['PlanDetail'], isCreated: boolean}>}
 */
export async function createPlan(newPlan) {
  const { data, status } = await apiClient.post('/plans', newPlan);
  return { plan: data, isCreated: status === 201 };
}

/**
 * @param {Schemas['PatchedPlanChangesRequest']} changes
 * @returns {Promise<Schemas['PlanDetail']>}
 */
export async function updatePlan(planId, changes) {
  const { data } = await apiClient.patch(`/plans/${planId}`, changes);
  return data;
}

/** @returns {Promise<Schemas['PlanDetail']>} */
async function postPlanAction(planId, path) {
  const { data } = await apiClient.post(`/plans/${planId}/${path}`);
  return data;
}

export function cancelPlan(planId) {
  return postPlanAction(planId, 'cancel');
}

export function joinPlan(planId) {
  return postPlanAction(planId, 'join');
}

export function joinWaitlist(planId) {
  return postPlanAction(planId, 'waitlist');
}

export function confirmAttendance(planId) {
  return postPlanAction(planId, 'confirm');
}

export function approveJoinRequest(planId, userId) {
  return postPlanAction(planId, `requests/${userId}/approve`);
}

export function declineJoinRequest(planId, userId) {
  return postPlanAction(planId, `requests/${userId}/decline`);
}

export function applyPlanPoll(planId, pollId) {
  return postPlanAction(planId, `polls/${pollId}/apply`);
}

export async function leavePlan(planId) {
  await apiClient.post(`/plans/${planId}/leave`);
}

/** @returns {Promise<Schemas['PlanDetail']>} */
export async function removeMember(planId, userId) {
  const { data } = await apiClient.delete(`/plans/${planId}/members/${userId}`);
  return data;
}

/** @returns {Promise<Schemas['JoinRequestPage']>} */
export async function fetchJoinRequests(planId) {
  const { data } = await apiClient.get(`/plans/${planId}/requests`);
  return data;
}

/** @returns {Promise<Schemas['PersonMetPage']>} */
export async function fetchPeopleMet(planId) {
  const { data } = await apiClient.get(`/plans/${planId}/people`);
  return data;
}
