/** Runs in a lesson, and tells the app which example's button was tapped. */
export function watchExamples(): void {
  let justRun: HTMLElement | undefined;

  // Once the reader scrolls, a resize no longer scrolls back to the example that was run.
  addEventListener("touchstart", () => (justRun = undefined), { passive: true });
  addEventListener("wheel", () => (justRun = undefined), { passive: true });

  addEventListener("click", (event) => {
    const button = (event.target as Element).closest("button");
    const figure = button?.closest("figure");
    if (!button || !figure) return;
    const { action } = button.dataset;
    justRun = action === "run" ? button : undefined;
    ReactNativeWebView.postMessage(
      JSON.stringify({ action, example: Number(figure.dataset.example) }),
    );
  });

  // The console takes part of the screen, and must not hide the code that it runs.
  addEventListener("resize", () => justRun?.scrollIntoView({ block: "nearest" }));
}
