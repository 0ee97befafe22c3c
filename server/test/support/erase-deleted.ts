import { WITH_GOOGLE_STAND_IN } from './google';
import { FROM_SOURCE, spawnServer, type Environment } from './process';

export async function eraseDeleted(settings: Environment, args: string[]) {
  const command = await spawnServer(settings, [
    ...WITH_GOOGLE_STAND_IN,
    ...FROM_SOURCE,
    'erase-deleted',
    ...args,
  ]);
  return { status: await command.exited, ...command.printed };
}
