import { raceCases } from './support/race-cases';
import { startWorld } from './support/world';

const { admin, signIn } = await startWorld();

raceCases({ admin, addUser: (email) => signIn({ email }) });
