/** Appends unencoded path segments to a percent-encoded directory URI. */
export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [directoryUri, ...segments.map(encodeURIComponent)].join('/');
}
