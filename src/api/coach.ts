import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type CoachSuggestion = Schema<'CoachSuggestion'>;
export type Dashboard = Schema<'Dashboard'>;
export type PracticeTarget = Schema<'PracticeTarget'>;

export const DASHBOARD_QUERY_KEY = ['dashboard'];

export function fetchDashboard(api: ApiClient): Promise<Dashboard> {
  return unwrapResponse(api.GET('/coach/dashboard'));
}
