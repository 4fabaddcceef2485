import axe from 'axe-core';
import {inProject} from '../../../scripts/support/Paths.js';

// Runs in the page. Links inside running text are exempt from the target size, as in WCAG.
function layoutFaults() {
  const faults = [];
  const shown = (selector) =>
    Array.from(document.querySelectorAll(selector)).filter(
      (element) => element.checkVisibility({visibilityProperty: true}) && !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element) => element.getAttribute('aria-label') || element.innerText;

  shown('button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem]').forEach(
    (control) => {
      const box = control.getBoundingClientRect();
      if (Math.round(Math.min(box.width, box.height)) < 48) {
        faults.push(`small target, ${box.width} by ${box.height}: ${nameOf(control)}`);
      }
    },
  );

  shown('[dir=auto]:not(input)').forEach((text) => {
    const box = text.getBoundingClientRect();
    const isCutOnPurpose = getComputedStyle(text).textOverflow === 'ellipsis';
    const overflows = text.scrollWidth > text.clientWidth + 1 || box.left < 0 || box.right > window.innerWidth + 1;
    if (overflows && !isCutOnPurpose) {
      faults.push(`clipped text: ${text.innerText}`);
    }
  });
  return faults;
}

async function axeFaults(page) {
  await page.evaluate(`window.axe || (() => {${axe.source}})(), null`);
  const {violations} = await page.evaluate(() => window.axe.run({resultTypes: ['violations']}));
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `axe ${id}: ${nodes[0].html.slice(0, 300)}`);
}

/** Saves a picture of the screen in build/screens/, and resolves to what is wrong with it. */
export async function auditScreen({page}, folder, name) {
  // Lets a menu finish opening.
  await page.waitForTimeout(400);
  await page.screenshot({path: inProject('build/screens', folder, `${name}.png`)});
  const faults = [...(await page.evaluate(layoutFaults)), ...(await axeFaults(page))];
  return faults.map((fault) => `${name}: ${fault}`);
}
