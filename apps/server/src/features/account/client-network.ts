import ipaddr from 'ipaddr.js';

/** The rate-limit subject of a client. One IPv6 subscriber holds a whole /64, so that is one client. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return 'unknown';
  // process() converts an IPv4-mapped IPv6 address to IPv4.
  const address = ipaddr.process(clientAddress);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}
