const INVITE_LINK_PATTERN = /^https:\/\/[^/]+\/i\/(\w+)/;

/** Maps an invitation's web link to its route. Links with the app's scheme already name a route. */
export function resolveAppLink({ path }: { path: string }): string {
  const code = INVITE_LINK_PATTERN.exec(path)?.[1];
  return code ? `/invite/${code}` : path;
}
