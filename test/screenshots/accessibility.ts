import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

export async function findSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    // Scripts, axe included, cannot run in an article's frame. support.spec.ts checks a copy of it.
    .setLegacyMode()
    .options({iframes: false, resultTypes: ['violations'], preload: false})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}
