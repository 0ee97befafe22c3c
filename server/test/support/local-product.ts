import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addCentre, signInAt } from './client';
import { startMailbox } from './mailbox';
import { startServer } from './process';

/** The product in local mode, with its real emulator and an SMTP server. It can start from a copy of a data folder. */
export async function startLocalProduct(args?: string[], moreSettings = {}, copyOf?: string) {
  const folder = mkdtempSync(join(tmpdir(), 'football-product-'));
  if (copyOf) cpSync(copyOf, folder, { recursive: true });
  const mailbox = await startMailbox();
  const admins = Array.from({ length: 100 }, (_, index) => `admin${index}@example.com`);
  const settings = {
    DATA_DIR: folder,
    SMTP_URL: mailbox.url,
    CODES_PER_IP_HOUR: '10000',
    ADMIN_EMAILS: admins.join(),
    ...moreSettings,
  };
  let server = await startServer(settings, args);
  const signIn = (profile?: object) => signInAt(server.url, mailbox.codeFor, profile);
  // An address gets only five codes an hour, so each use takes a new one.
  const newAdmin = () => signIn({ email: admins.pop(), displayName: 'Sample Admin' });
  const admin = await newAdmin();
  return {
    url: server.url,
    mailbox,
    admin,
    signIn,
    newAdmin,
    addCentre: (fields?: object) => addCentre(admin, fields),
    async staffOf(centre: { id: string }) {
      const staff = await signIn();
      await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
      return staff;
    },
    stop: () => server.stop(),
    async restart() {
      server = await startServer(server.env, args);
    },
    async remove() {
      await Promise.all([server.stop(), mailbox.close()]);
      rmSync(folder, { recursive: true });
    },
  };
}
