/** Requests each page of a list in turn, and returns the items of all of them. */
export async function listAllItems(requestPage, input) {
  const items = [];
  let cursor;
  do {
    const page = await requestPage({ ...input, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
