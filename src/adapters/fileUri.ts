import { joinUri } from '@/lib/joinUri';

const FILE_SCHEME = 'file://';

/** Encodes an absolute path. A `file://` prefix is accepted, but the path must be unencoded. */
export function toFileUri(path: string): string {
  const segments = path.replace(FILE_SCHEME, '').split('/').slice(1);
  return joinUri(FILE_SCHEME, ...segments);
}

/** Decodes a file URI, for libraries that strip `file://` without percent-decoding the rest. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}
