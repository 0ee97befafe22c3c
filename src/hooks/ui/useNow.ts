import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../types/rules/dates';

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function subscribe(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(tick, thisMinute() + MINUTE_MS - Date.now());
  };
  function tick() {
    onChange();
    wait();
  }
  wait();
  // Timers stand still in the background.
  const stopWatchingFocus = focusManager.subscribe(onChange);
  return () => {
    clearTimeout(timer);
    stopWatchingFocus();
  };
}

/** The start of the current minute, in milliseconds. Slots and deadlines fall on whole minutes. */
export const useNow = () => useSyncExternalStore(subscribe, thisMinute);
