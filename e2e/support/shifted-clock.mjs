// Loaded into a server under test. Its clock then runs ahead by the milliseconds written in a file.
import { readFileSync, watchFile } from 'node:fs';
import { env } from 'node:process';

let shift = 0;
watchFile(env.CLOCK_FILE, { interval: 20, persistent: false }, ({ size }) => {
  if (size > 0) shift = Number(readFileSync(env.CLOCK_FILE, 'utf8'));
});

const trueNow = Date.now;
Date.now = () => trueNow() + shift;
globalThis.Date = new Proxy(Date, {
  construct: (target, parts, subclass) =>
    Reflect.construct(target, parts.length > 0 ? parts : [Date.now()], subclass),
});
