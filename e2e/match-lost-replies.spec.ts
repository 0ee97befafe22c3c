import { addMatch } from '../server/test/support/client';
import { losingBoth, test } from './support/lost-replies';

async function fullMatchOfOthers({ other, product, slot }) {
  const match = await addMatch(other, slot, { guests: 4 });
  await (await product.signIn()).post(`/matches/${match.id}/join`, { guestCount: 4 });
  return { id: match.id, waiting: async () => (await other.get(`/matches/${match.id}`)).waitingCount };
}

const WRITES = {
  async 'join a waiting list'(scene) {
    const { id, waiting } = await fullMatchOfOthers(scene);
    await scene.open(`/matches/${id}`);
    return { button: 'Join waiting list', shows: scene.app.text('You are number 1'), times: waiting };
  },

  async 'leave a waiting list'(scene) {
    const { app, user, open } = scene;
    const { id, waiting } = await fullMatchOfOthers(scene);
    await user.post(`/matches/${id}/waitlist`, {});
    await open(`/matches/${id}`);
    await app.tap('Stop waiting');
    const times = async () => 1 - (await waiting());
    return { button: 'Yes, stop waiting', shows: app.heading(`Hi, ${user.displayName}`), times };
  },

  async 'same again'({ app, user, openOwnMatch }) {
    await openOwnMatch({ guests: 1 });
    await app.tap(/^Same again/);
    const times = async () => (await user.get('/me/matches')).items.length - 1;
    return { button: 'Confirm booking · €80.00', shows: app.heading('Players · 1 of 10'), times };
  },

  async 'name a guest'({ app, openOwnMatch }) {
    const { read } = await openOwnMatch({ guests: 1 });
    await app.tap('Name your guests');
    await app.field('Guest 1').fill('Keeper');
    const times = async () => (await read()).players[0].guestNames.length;
    return { button: 'Save names', shows: app.text('With Keeper'), times };
  },

  async 'hand over'({ app, other, openOwnMatch }) {
    const { match, read } = await openOwnMatch();
    await other.post(`/matches/${match.id}/join`, {});
    await app.page.reload();
    await app.heading('Players · 2 of 10').waitFor();
    await app.tap('More');
    await app.tap('Hand over');
    const times = async () => Number((await read()).organiserId === other.id);
    return { button: 'Yes, hand over', shows: app.text(/^You are in$/), times };
  },
};

for (const [name, arrange] of Object.entries(WRITES))
  test(`a lost request and a lost reply: ${name}`, losingBoth(arrange));
