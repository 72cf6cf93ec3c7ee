import ipaddr from 'ipaddr.js';

const LOCAL_IP_RANGES = ['loopback', 'private', 'linkLocal', 'carrierGradeNat', 'uniqueLocal'];
const LOCAL_DOMAIN_SUFFIXES = ['.local', '.lan', '.home.arpa'];

const DOMAIN_NAME = /^[a-z0-9_-]+(?:\.[a-z0-9_-]+)*$/;
const BRACKETED_IPV6 = /^\[([0-9a-f:.]+)\]$/;
// URL parsers read such a host as IPv4 in another notation: 134744072 and 010.8.8.8 are 8.8.8.8.
const NUMERIC_LAST_LABEL = /(?:^|\.)(?:\d+|0x[0-9a-f]*)$/;

export type HostScope = 'local' | 'public' | 'invalid';

function getIpScope(address: string): HostScope {
  return LOCAL_IP_RANGES.includes(ipaddr.parse(address).range()) ? 'local' : 'public';
}

/** `host` is in lower case and has no port. An IPv6 address keeps its brackets. */
export function getHostScope(host: string): HostScope {
  const ipv6Address = BRACKETED_IPV6.exec(host)?.[1];
  if (ipv6Address) return ipaddr.IPv6.isValid(ipv6Address) ? getIpScope(ipv6Address) : 'invalid';
  if (ipaddr.IPv4.isValidFourPartDecimal(host)) return getIpScope(host);
  if (!DOMAIN_NAME.test(host) || NUMERIC_LAST_LABEL.test(host)) return 'invalid';
  const hasLocalSuffix = LOCAL_DOMAIN_SUFFIXES.some((suffix) => host.endsWith(suffix));
  return hasLocalSuffix || !host.includes('.') ? 'local' : 'public';
}
