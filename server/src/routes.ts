import { accountRoutes } from './features/accounts/routes';
import { articleRoutes } from './features/articles/routes';
import { coachRoutes } from './features/coach/routes';
import { coinRoutes } from './features/coins/routes';
import { conversationRoutes } from './features/conversations/routes';
import { dictionaryRoutes } from './features/dictionary/routes';
import { exportRoutes } from './features/export/routes';
import { gameRoutes } from './features/games/routes';
import { meRoutes } from './features/me/routes';
import { passwordResetRoutes } from './features/password-reset/routes';
import { personaRoutes } from './features/personas/routes';
import { progressRoutes } from './features/progress/routes';
import { pronunciationRoutes } from './features/pronunciation/routes';
import { simplifyRoutes } from './features/simplify/routes';
import { statusRoutes } from './features/status/routes';
import { syncRoutes } from './features/sync/routes';
import { unlockRoutes } from './features/unlocks/routes';
import { writingRoutes } from './features/writing/routes';
import { writingPromptRoutes } from './features/writing-prompts/routes';
import type { Route } from './http/define-route';

export const ROUTES: Route[] = [
  ...statusRoutes,
  ...accountRoutes,
  ...passwordResetRoutes,
  ...meRoutes,
  ...exportRoutes,
  ...articleRoutes,
  ...syncRoutes,
  ...personaRoutes,
  ...conversationRoutes,
  ...writingPromptRoutes,
  ...writingRoutes,
  ...gameRoutes,
  ...dictionaryRoutes,
  ...pronunciationRoutes,
  ...simplifyRoutes,
  ...coinRoutes,
  ...unlockRoutes,
  ...coachRoutes,
  ...progressRoutes,
];
