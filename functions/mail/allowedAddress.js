import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { listSetting } from '../platform/settings.js';
import { MailProblem } from './problem.js';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

const isPublic = (ip) =>
  ip.range() === 'unicast' && (ip.kind() === 'ipv4' || ip.match(GLOBAL_IPV6));

const isListed = (ip) =>
  listSetting('IMAP_ALLOWED_NETWORKS').some((entry) => {
    if (!entry.includes('/')) return ipaddr.process(entry).toString() === ip.toString();
    const [network, bits] = ipaddr.parseCIDR(entry);
    return network.kind() === ip.kind() && ip.match(network, bits);
  });

/**
 * Resolves a host that a member typed to an address that may be connected to. Connect to that
 * address and not to the name, whose next answer could be another.
 */
export async function resolveAllowedAddress(host, resolve = lookup) {
  const ips = (await resolve(host, { all: true })).map(({ address }) => ipaddr.process(address));
  if (!ips.every((ip) => isPublic(ip) || isListed(ip))) throw new MailProblem('privateAddress');
  // Cloud Functions reach only IPv4 unless their network is set up for more.
  return (ips.find((ip) => ip.kind() === 'ipv4') ?? ips[0]).toString();
}
