import ipaddr from 'ipaddr.js';

/** Whether a URL's `hostname` names this machine and can name no other. */
export function isLoopback(hostname: string) {
  const host = hostname.toLowerCase().replace(/^\[(.*)\]$/, '$1');
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}
