import { expect, test } from '@playwright/test';

import { layoutFaults } from './support/layoutFaults';

const FAULTS = {
  'is clipped': '<div style="width:40px;overflow:hidden">$13,250.00</div>',
  'is split across lines': '<div style="width:40px;overflow-wrap:anywhere">$13,250.00</div>',
  overlaps: '<div>Allowance</div><div style="margin-top:-14px">Withdrawn</div>',
  'is only': '<button aria-label="Save" style="width:30px;height:60px"></button>',
  'is smaller than 14': '<div style="font-size:12px">Estimate</div>',
  'is wider than the screen': '<div style="width:900px;height:10px"></div>',
  'is out of reach':
    '<button aria-label="Save" style="position:fixed;bottom:0;width:60px;height:60px"></button><div role="tablist" style="position:fixed;bottom:0;height:70px"></div>',
};

for (const [fault, html] of Object.entries(FAULTS)) {
  test(`the layout audit notices what ${fault}`, async ({ page }) => {
    await page.setContent(`<div id="app">${html}</div>`);
    expect(await page.evaluate(layoutFaults)).toEqual([expect.stringContaining(fault)]);
  });
}
