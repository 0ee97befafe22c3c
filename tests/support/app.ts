import { configure, fireEvent, render, waitFor } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { addCentre, clientOf, signInAt } from '../../server/test/support/client';
import { device } from './device';
import { forgetApp } from './modules.cjs';

configure({ asyncUtilTimeout: 30_000 });

const url = process.env.EXPO_PUBLIC_SERVER_URL;

export const admin = clientOf(url, process.env.TEST_ADMIN_TOKEN);
export const codeFor = async (email) =>
  (await fetch(`${process.env.TEST_INBOX_URL}/${encodeURIComponent(email)}`)).text();
export const newUser = (profile?) => signInAt(url, codeFor, profile);

export async function newRegular() {
  const centre = await addCentre(admin);
  return { centre, player: await newUser({ favouriteCentreId: centre.id }) };
}

let running;

export function kill() {
  device.kills++;
  running?.unmount();
  running = undefined;
}

afterEach(async () => {
  kill();
  // What the app put off to the next tick must run while its modules still exist.
  await new Promise((resolve) => setTimeout(resolve, 10));
  jest.restoreAllMocks();
  forgetApp();
});

/** A cold start: the app is loaded anew, and only the device is as it was. */
export function launch() {
  kill();
  forgetApp();
  const screen = render(createElement(jest.requireActual('../../App').App));
  running = screen;
  // Replies come from a real server at their own pace, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const find = (role, name) => screen.findByRole(role, { name });
  const tap = async (name, role = 'button') => fireEvent.press(await find(role, name));
  const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
  async function askForCode(email) {
    await type('Email', email);
    // No code is asked for until the app has seen that the network is back, and this screen does not show when.
    await waitFor(() =>
      expect(jest.requireActual('@tanstack/react-query').onlineManager.isOnline()).toBe(true),
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Send code', disabled: false }));
    await screen.findByLabelText('Code');
  }
  const enterCode = async (email) => type('Code', await codeFor(email));

  return {
    screen,
    waitFor,
    find,
    tap,
    type,
    askForCode,
    enterCode,
    see: (text) => screen.findByText(text),
    // A count, since printing an element for each failed try can starve the app.
    stopSeeing: (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0)),
    tab: async (name) => fireEvent.press(await screen.findByText(name)),
    isDisabled: (name) => screen.queryByRole('button', { name, disabled: true }) !== null,
    async signIn({ email }) {
      await askForCode(email);
      await enterCode(email);
    },
    async chooseDay(index) {
      fireEvent.press((await screen.findAllByRole('radio', { name: /^\w{3} \d+ \w{3}$/ }))[index]);
    },
  };
}

export async function launchAs(user) {
  const app = launch();
  await app.signIn(user);
  await app.see(`Hi, ${user.displayName}`);
  return app;
}
