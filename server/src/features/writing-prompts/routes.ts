import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { writingPromptSchema } from './service';

const listWritingPromptsRoute = defineRoute(
  {
    operationId: 'listWritingPrompts',
    summary: 'List every writing prompt, for the app to match to the profile and keep offline',
    method: 'get',
    path: '/writing-prompts',
    access: 'user',
    response: z.object({ prompts: z.array(writingPromptSchema) }),
  },
  ({ context }) => ({ prompts: context.content.writingPrompts }),
);

export const writingPromptRoutes = [listWritingPromptsRoute];
