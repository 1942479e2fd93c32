/** Runs work alongside a check, so that their reads travel together. If the check fails, its verdict comes first. */
export async function guardedBy<Result>(
  check: Promise<void>,
  work: () => Promise<Result> | Result,
): Promise<Result> {
  const result = (async () => work())();
  await Promise.all([check, result.catch(() => undefined)]);
  return result;
}
