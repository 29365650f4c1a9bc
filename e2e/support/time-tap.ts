import type { Page } from "@playwright/test";

/** Taps a button, and waits for the first frame in which a part of the console has this text. */
export const timeTap = (page: Page, button: string, testId: string, text: string) =>
  page.evaluate(
    async ([button, testId, text]) => {
      const start = performance.now();
      document.querySelector<HTMLElement>(`[aria-label="${button}"]`)!.click();
      do {
        await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
        if (performance.now() - start > 30_000) throw new Error(`${text} never showed`);
      } while (!document.querySelector(`[data-testid=${testId}]`)?.textContent.includes(text));
      return performance.now() - start;
    },
    [button, testId, text],
  );
