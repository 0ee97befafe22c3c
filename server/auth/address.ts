// One mailbox has many spellings: `bücher.test`, `xn--bcher-kva.test` and `ｂücher.test` are one domain.
import { domainToASCII, domainToUnicode } from 'node:url';

// Only these addresses have a second spelling. JavaScript and PostgreSQL read the pattern alike.
export const INTERNATIONAL = /@.*([^ -~]|xn--)/;

/** The one spelling of an address that `readEmail` accepted. A domain that cannot exist stays as it is. */
export function canonicalAddress(email: string) {
  if (!INTERNATIONAL.test(email)) return email;
  const [name, domain = ''] = email.split('@');
  return `${name}@${domainToUnicode(domainToASCII(domain)) || domain}`;
}

/** The spellings under which an account of this mailbox may be stored, as release 0.1 kept them apart. */
export function spellingsOf(email: string) {
  const canonical = canonicalAddress(email);
  const [name, domain = ''] = canonical.split('@');
  return [email, canonical, `${name}@${domainToASCII(domain)}`];
}

/** All the addresses that differ only by a `+tag` reach one mailbox. */
export const withoutTag = (email: string) => email.replace(/[+][^@]*@/, '@');
