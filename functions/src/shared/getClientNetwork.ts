import type { Request } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';

/** The keys of a caller's rate limits. For IPv4, both are the whole address. */
export interface ClientNetwork {
  /** The IPv6 /64, in which one device can take any address. */
  subnet: string;
  /** The IPv6 /48, the largest block that one customer usually holds. */
  site: string;
}

/** Google's front end appends the peer address to X-Forwarded-For; the client controls the earlier entries. */
export function getClientNetwork(request: Pick<Request, 'header'>): ClientNetwork {
  const address = request.header('x-forwarded-for')?.split(',').pop()?.trim() ?? '';
  if (!ipaddr.isValid(address)) return { subnet: 'unknown', site: 'unknown' };
  const bytes = ipaddr.process(address).toByteArray();
  return { subnet: bytes.slice(0, 64 / 8).join('.'), site: bytes.slice(0, 48 / 8).join('.') };
}
