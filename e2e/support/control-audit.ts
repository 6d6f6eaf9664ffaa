import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/**
 * Every enabled `Pressable` is focusable, so `tabindex` also finds one without a role. The focus
 * trap of a browser modal has the role `presentation`.
 */
const CONTROL_SELECTOR = [
  'button, input, textarea, [tabindex="0"]:not([role="presentation"])',
  ...['button', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join();

/** Returns one line for each fault of a visible control. */
export function listControlFaults(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, { controlSelector, minSize }) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .flatMap((element) => {
          const { width, height } = element.getBoundingClientRect();
          // An icon is a character of the private use area.
          const name = (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim();
          const faults = {
            'has no role': !element.matches('button, input, textarea, [role]:not([role="none"])'),
            'has no name': name === '',
            [`is ${width} × ${height}`]: Math.round(Math.min(width, height)) < minSize,
            'is inside another control': Boolean(element.parentElement?.closest(controlSelector)),
          };
          return Object.keys(faults)
            .filter((fault) => faults[fault])
            .map((fault) => `${name || element.outerHTML.slice(0, 120)} ${fault}`);
        }),
    { controlSelector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE },
  );
}
