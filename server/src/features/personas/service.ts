import { readContentText } from '../../content-files';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import {
  loadPersonaDefinitions,
  type PersonaDefinition,
} from '../../language/dialogue/persona-definitions';
import { getUnlockedItemIds } from '../unlocks/service';

export interface Persona extends PersonaDefinition {
  portraitSvg: string;
}

export function readPersonas(): Persona[] {
  return loadPersonaDefinitions().map((definition) => ({
    ...definition,
    portraitSvg: readContentText(`personas/portraits/${definition.id}.svg`),
  }));
}

export function requirePersona({ content }: ServerContext, personaId: string): Persona {
  const persona = content.personas.find(({ id }) => id === personaId);
  if (!persona) {
    throw new ApiError(404, 'personaNotFound', 'That person isn’t available any more.');
  }
  return persona;
}

export async function listPersonas(
  { database, content }: ServerContext,
  userId: string,
): Promise<(Persona & { isUnlocked: boolean })[]> {
  const unlockedIds = await getUnlockedItemIds(database, userId, 'persona');
  return content.personas.map((persona) => ({
    ...persona,
    isUnlocked: persona.coinCost === 0 || unlockedIds.has(persona.id),
  }));
}

export async function requireUnlockedPersona(
  context: ServerContext,
  userId: string,
  personaId: string,
): Promise<Persona> {
  const persona = requirePersona(context, personaId);
  const personas = await listPersonas(context, userId);
  if (!personas.some(({ id, isUnlocked }) => id === personaId && isUnlocked)) {
    throw new ApiError(403, 'personaLocked', `Unlock ${persona.name} first.`);
  }
  return persona;
}
