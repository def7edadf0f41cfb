/** Uses the same tab, since browsers block a window that opens after a request. */
export function openAuthSession(url: string): Promise<void> {
  window.location.assign(url);
  return Promise.resolve();
}
