import { usePorts } from '../ports/Ports';

/** Resolves a server-relative path such as `photoUrl`. A full URL, such as a file's, is kept. */
export function useServerUrl(path: string | null | undefined): string | undefined {
  const { serverUrl } = usePorts();
  return path?.startsWith('/') ? serverUrl + path : (path ?? undefined);
}
