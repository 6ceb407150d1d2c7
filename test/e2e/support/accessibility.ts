// Scripted accessibility checks. Each returns a description of every defect on the current screen.
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs the rules in `ruleIds`, or all of them by default. */
export async function findAxeViolations(page: Page, ruleIds?: string[]) {
  // Legacy mode skips the extra page that axe opens for cross-origin frames, which the app does not have.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds });
  return (await axe.analyze()).violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Sets the browser's default font size, where a `scale` of 1 is 16 px. The app reads it at load. */
export async function setBrowserFontScale(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Finds text that is clipped, leaves the viewport or overlaps other text. Scrollable overflow is allowed. */
export const findLayoutDefects = (page: Page) =>
  page.evaluate(() => {
    const TOLERANCE_PX = 2;
    const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const defects = new Set<string>();
    const lines = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const text = node.textContent.trim().slice(0, 40);
      if (!text || !node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
      if (node.parentElement.closest('svg, [aria-hidden=true]')) continue;
      const range = document.createRange();
      range.selectNodeContents(node);
      for (const { left, right, y, height } of range.getClientRects()) {
        // Zero-width and whitespace-only fragments hang outside the line box.
        if (right - left < height / 2) continue;
        // A font's content area is taller than its glyphs.
        const [top, bottom] = [y + height / 4, y + (3 * height) / 4];
        let scroller = null;
        for (let ancestor = node.parentElement; ancestor && !scroller; ancestor = ancestor.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(ancestor);
          const box = ancestor.getBoundingClientRect();
          const exceedsX = left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX;
          const exceedsY = top < box.top - TOLERANCE_PX || bottom > box.bottom + TOLERANCE_PX;
          const clipsX = overflowX === 'hidden' || ancestor === document.documentElement;
          if ((exceedsX && clipsX) || (exceedsY && overflowY === 'hidden')) defects.add(`clipped: ${text}`);
          if (/auto|scroll/.test(overflowX + overflowY)) scroller = ancestor;
        }
        for (const other of lines) {
          const overlapX = Math.min(right, other.right) - Math.max(left, other.left);
          const overlapY = Math.min(bottom, other.bottom) - Math.max(top, other.top);
          if (
            other.node !== node &&
            other.scroller === scroller &&
            Math.min(overlapX, overlapY) > TOLERANCE_PX
          )
            defects.add(`overlapping: ${other.text} / ${text}`);
        }
        lines.push({ node, text, scroller, left, right, top, bottom });
      }
    }
    return [...defects];
  });

/** Finds enabled controls that are outside the tab order or draw no focus ring. */
export async function findFocusDefects(page: Page) {
  // After a key press, programmatic focus matches `:focus-visible`.
  await page.keyboard.press('Shift');
  return page.evaluate(() => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
    const selector = ['a', 'button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
    const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    return [...root.querySelectorAll<HTMLElement>(selector)].flatMap((control) => {
      if (!control.checkVisibility({ visibilityProperty: true })) return [];
      if (control.closest(':disabled, [aria-disabled=true], [inert]')) return [];
      const name = control.ariaLabel ?? control.textContent.slice(0, 40);
      if (control.closest('[aria-hidden=true]'))
        return control.tabIndex < 0 ? [] : `hidden tab stop: ${name}`;
      control.focus({ preventScroll: true });
      if (control.tabIndex < 0 || document.activeElement !== control) return `not focusable: ${name}`;
      const { outlineStyle, outlineWidth } = getComputedStyle(control);
      return outlineStyle === 'none' || parseFloat(outlineWidth) < 2 ? `no focus ring: ${name}` : [];
    });
  });
}
