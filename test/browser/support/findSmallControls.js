import { MIN_TOUCH_SIZE } from "../../../constants/theme";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "switch", "tab"];
const CONTROL_SELECTOR = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join(",");

/** Resolves with one line per exposed control on `page` whose width or height is under MIN_TOUCH_SIZE. */
export async function findSmallControls(page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
    .map(({ name, width, height }) => `Control "${name}" is ${width} × ${height}; the minimum is ${MIN_TOUCH_SIZE}`);
}
