import { SCENARIOS } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { PERSONA_TINTS } from '../../language/dialogue/persona-definitions';
import { runUserTransaction } from '../accounts/user-transaction';
import { clearMemory, getMemoryNotes, getMemoryNotesByPersona } from './memory';
import { listPersonas, requirePersona } from './service';

const personaSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    style: z.string(),
    description: z.string(),
    scenarios: z.array(z.enum(SCENARIOS)),
    coinCost: z.int(),
    isUnlocked: z.boolean(),
    portraitSvg: z.string().describe('Square SVG markup with a transparent background'),
    tint: z.enum(PERSONA_TINTS),
    voice: z.string(),
    deviceVoice: z
      .object({ language: z.string(), pitch: z.number(), rate: z.number() })
      .describe('Settings for on-device speech; 1 is the normal pitch and rate'),
    memoryPreview: z.string().nullable().describe('The newest memory note'),
  })
  .meta({ id: 'Persona' });

const personaParamsSchema = z.object({ personaId: z.string() });

const listPersonasRoute = defineRoute(
  {
    operationId: 'listPersonas',
    summary: 'List the conversation partners',
    method: 'get',
    path: '/personas',
    access: 'user',
    response: z.object({ personas: z.array(personaSchema) }),
  },
  async ({ context, user }) => {
    const personas = await listPersonas(context, user.id);
    const notesByPersona = await getMemoryNotesByPersona(context.database, user.id);
    return {
      personas: personas.map((persona) => ({
        ...persona,
        memoryPreview: notesByPersona.get(persona.id)?.at(-1) ?? null,
      })),
    };
  },
);

const getPersonaMemoryRoute = defineRoute(
  {
    operationId: 'getPersonaMemory',
    summary: 'Get what a persona remembers about the user, oldest note first',
    method: 'get',
    path: '/personas/{personaId}/memory',
    access: 'user',
    params: personaParamsSchema,
    response: z.object({ notes: z.array(z.string()) }),
    errors: { 404: 'No such persona' },
  },
  async ({ context, user, params }) => {
    const persona = requirePersona(context, params.personaId);
    return { notes: await getMemoryNotes(context.database, user.id, persona.id) };
  },
);

const clearPersonaMemoryRoute = defineRoute(
  {
    operationId: 'clearPersonaMemory',
    summary: 'Delete what a persona remembers about the user',
    method: 'delete',
    path: '/personas/{personaId}/memory',
    access: 'user',
    params: personaParamsSchema,
    errors: { 404: 'No such persona' },
  },
  ({ context, user, params }) => {
    const persona = requirePersona(context, params.personaId);
    return runUserTransaction(context, user.id, (transaction) =>
      clearMemory(transaction, persona.id),
    );
  },
);

export const personaRoutes = [listPersonasRoute, getPersonaMemoryRoute, clearPersonaMemoryRoute];
