import * as z from 'zod';

type AddressProblem = 'empty' | 'malformed' | 'hasLogin' | 'insecure';
type ParsedAddress =
  { serverUrl: string; problem?: never } | { serverUrl?: never; problem: AddressProblem };

// React Native's URL class does not normalise, so the address is parsed here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?(\[[^\]]*\]|[^:/?#]+)(?::(\d{1,5}))?(\/[^?#\s\\]*)?(?:[?#].*)?$/i;
const HOST_LABEL_PATTERN = /^[\p{L}\p{N}_][\p{L}\p{M}\p{N}_-]*$/u;
// Resolvers read a host that ends in a number as IPv4, also in octal or hexadecimal.
const NUMERIC_HOST_PATTERN = /(^|\.)(\d+|0x[\da-f]*)$/;
const DEFAULT_PORTS: Record<string, number> = { http: 80, https: 443 };
const MAX_PORT = 65535;

const LOCAL_HOST_PATTERNS = [
  /^localhost$|\.local$/,
  /^(127\.\d+|10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/,
];

function isValidHost(host: string): boolean {
  if (host.startsWith('[')) return z.regexes.ipv6.test(host.slice(1, -1));
  if (NUMERIC_HOST_PATTERN.test(host)) return z.regexes.ipv4.test(host);
  return host.split('.').every((label) => HOST_LABEL_PATTERN.test(label));
}

/** Returns the canonical form of a typed address: no trailing slash, and HTTPS unless HTTP was typed. */
export function parseServerAddress(text: string): ParsedAddress {
  const address = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/。/g, '.')
    .trim();
  if (address === '') return { problem: 'empty' };
  if (/^(https?:\/\/)?[^/]*@/i.test(address)) return { problem: 'hasLogin' };

  const match = ADDRESS_PATTERN.exec(address);
  if (!match) return { problem: 'malformed' };
  const [, typedScheme = 'https', typedHost = '', typedPort, path = ''] = match;
  const scheme = typedScheme.toLowerCase();
  const host = typedHost.toLowerCase().replace(/\.$/, '');
  const port = Number(typedPort ?? DEFAULT_PORTS[scheme]);

  if (!isValidHost(host) || port < 1 || port > MAX_PORT) return { problem: 'malformed' };
  if (scheme === 'http' && !LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(host)))
    return { problem: 'insecure' };

  const portSuffix = port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
  return { serverUrl: `${scheme}://${host}${portSuffix}${path.replace(/\/+$/, '')}` };
}
