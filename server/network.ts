import ipaddr from 'ipaddr.js';

/** `host` is a host name or an IP address; an IPv6 address may be in brackets. */
export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[(.*)\]$/, '$1');
  if (!ipaddr.isValid(address)) return address.toLowerCase() === 'localhost';
  return ipaddr.process(address).range() === 'loopback';
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, which one subscriber controls. */
export function getClientNetwork(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
