import { WITH_GOOGLE_STAND_IN } from './google';
import { serverFromSource, spawnServer, type Environment } from './process';

export async function eraseDeleted(settings: Environment, args: string[]) {
  const command = await spawnServer(settings, [
    ...WITH_GOOGLE_STAND_IN,
    await serverFromSource(),
    'erase-deleted',
    ...args,
  ]);
  return { status: await command.exited, ...command.printed };
}
