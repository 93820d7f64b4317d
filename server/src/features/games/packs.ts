import { GAMES } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../../content-files';

const gamePackSchema = z.strictObject({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  game: z.enum(GAMES),
  coinCost: z.int().positive(),
});

export type GamePack = z.infer<typeof gamePackSchema>;

export function readGamePacks(): GamePack[] {
  return readContentFile('games/packs.yaml', z.array(gamePackSchema));
}
