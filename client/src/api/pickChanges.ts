/** The entries of `values` that differ from those of `baseValues`. */
export function pickChanges<Values extends object>(
  baseValues: Values,
  values: Partial<Values>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[key as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
