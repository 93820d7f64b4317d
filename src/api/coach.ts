import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type CoachMessage = Schema<'CoachMessage'>;
export type CoachMessagePage = Schema<'CoachMessagePage'>;
export type CoachSuggestion = Schema<'CoachSuggestion'>;
export type Dashboard = Schema<'Dashboard'>;
export type PracticeTarget = Schema<'PracticeTarget'>;

export const COACH_MESSAGES_QUERY_KEY = ['coachMessages'];
export const DASHBOARD_QUERY_KEY = ['dashboard'];

export function fetchDashboard(api: ApiClient): Promise<Dashboard> {
  return unwrapResponse(api.GET('/coach/dashboard'));
}

export interface CoachRequest {
  text: string;
  /** Repeating it returns the first reply, so a retry never adds the message twice. */
  requestId: string;
}

export function askCoach(api: ApiClient, body: CoachRequest): Promise<CoachMessage> {
  return unwrapResponse(api.POST('/coach', { body }));
}

export function fetchCoachMessages(api: ApiClient, cursor?: string): Promise<CoachMessagePage> {
  return unwrapResponse(api.GET('/coach/messages', { params: { query: { cursor } } }));
}
