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

/** All the addresses that differ only by a `+tag` or by their spelling reach one mailbox. */
export const mailboxOf = (email: string) => canonicalAddress(email).replace(/[+][^@]*@/, '@');
