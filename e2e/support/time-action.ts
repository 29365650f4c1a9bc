import type { App } from "./app.ts";

/** From the next event of a type to the first frame in which the page has this text. */
export async function timeAction(app: App, event: string, shown: RegExp, act: () => Promise<void>) {
  const probe = await app.page.evaluateHandle(
    ([event, shown]) => ({
      taken: new Promise<number>((resolve) => {
        async function watch() {
          const start = performance.now();
          do await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
          while (!shown.test(document.body.textContent));
          resolve(performance.now() - start);
        }
        addEventListener(event, watch, { capture: true, once: true });
      }),
    }),
    [event, shown] as const,
  );
  await act();
  await app.page.getByText(shown).first().waitFor();
  return Math.round(await probe.evaluate(({ taken }) => taken));
}
