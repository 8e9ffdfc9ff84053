/** Zero sets no timer, and `Infinity` never ends. */
export function wait(milliseconds: number): Promise<void> {
  return new Promise((resolve) => {
    if (milliseconds === 0) resolve();
    else if (milliseconds < Infinity) setTimeout(resolve, milliseconds);
  });
}
