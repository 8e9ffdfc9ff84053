/** For a failure that changes nothing the user sees. */
export function ignore(): undefined {
  return undefined;
}
