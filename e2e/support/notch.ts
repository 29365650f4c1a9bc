import type { Page } from "@playwright/test";

import { LANDSCAPE, PORTRAIT } from "./app.ts";

/** An iPhone's screen and the insets of its notch and home bar. */
export const NOTCHED = {
  portrait: { size: PORTRAIT, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  landscape: { size: LANDSCAPE, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
};

export type Phone = typeof NOTCHED.portrait;

export async function holdPhone(page: Page, { size, insets }: Phone): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(size);
}

/** The names of the controls that lie under an inset and cannot be scrolled out from under it. */
export const controlsUnderInsets = (page: Page, { insets }: Phone) =>
  page
    .locator("[role=button], [role=tab], [role=switch], [role=heading], input")
    .filter({ visible: true })
    .evaluateAll((controls, { top, right, bottom, left }) => {
      const scrolls = (view: Element) => /auto|scroll/.test(getComputedStyle(view).overflow);
      const isSafe = (view: Element) => {
        const box = view.getBoundingClientRect();
        return (
          box.top >= top &&
          box.left >= left &&
          box.right <= innerWidth - right &&
          box.bottom <= innerHeight - bottom
        );
      };
      const isReachable = (control: Element) => {
        for (let view = control.parentElement; view; view = view.parentElement) {
          if (scrolls(view) && isSafe(view)) return true;
        }
        return isSafe(control);
      };
      return controls
        .filter(
          (control) => !control.closest("[aria-hidden=true], [inert]") && !isReachable(control),
        )
        .map((control) => control.ariaLabel ?? control.textContent)
        .filter((name) => name !== "Dismiss");
    }, insets);
