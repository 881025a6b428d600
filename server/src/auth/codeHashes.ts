import type {ContactProof} from '@finalka/domain/auth/schemas';
import ipaddr from 'ipaddr.js';
import type {Config} from '../config';
import {createKeyedHash} from './keyedHash';

const IPV6_NETWORK_BYTE_COUNT = 8;

export function hashContact(config: Config, contact: string): string {
  return createKeyedHash(config, ['contact', contact]);
}

export function hashCode(
  config: Config,
  {contact, code}: ContactProof,
): string {
  return createKeyedHash(config, ['code', contact, code]);
}

/** One IPv6 subscriber holds a whole /64 network, so all of it counts as one address. */
export function hashAddress(config: Config, ipAddress: string): string {
  // A trusted proxy can forward text that is not an address.
  const network = ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_NETWORK_BYTE_COUNT)
    : [];
  return createKeyedHash(config, ['address', ...network]);
}
