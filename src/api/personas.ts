import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type Persona = Schema<'Persona'>;

export const PERSONAS_QUERY_KEY = ['personas'];

export async function fetchPersonas(api: ApiClient): Promise<Persona[]> {
  return (await unwrapResponse(api.GET('/personas'))).personas;
}

/** Returns the notes, oldest first. */
export async function fetchPersonaMemory(api: ApiClient, personaId: string): Promise<string[]> {
  const call = api.GET('/personas/{personaId}/memory', { params: { path: { personaId } } });
  return (await unwrapResponse(call)).notes;
}

export async function clearPersonaMemory(api: ApiClient, personaId: string): Promise<void> {
  await api.DELETE('/personas/{personaId}/memory', { params: { path: { personaId } } });
}
