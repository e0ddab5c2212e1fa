import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { layoutFaults } from './support/layoutFaults';
import { expect, test } from './support/test';
import { TODAY, WORST_MONEY, worstLedger } from './support/worstCase';

const PHONE = { viewport: { width: 390, height: 844 }, systemText: 1, appText: 1 };
const SMALL = { viewport: { width: 320, height: 568 }, systemText: 2, appText: 1.4 };

const LOOKS = {
  'phone-light': { ...PHONE, colorScheme: 'light', money: WORST_MONEY.dollars },
  'phone-dark': { ...PHONE, colorScheme: 'dark', money: WORST_MONEY.rupiah },
  'small-light': { ...SMALL, colorScheme: 'light', money: WORST_MONEY.rupiah },
  'small-dark': { ...SMALL, colorScheme: 'dark', money: WORST_MONEY.dollars },
  'largest-text': {
    ...PHONE,
    systemText: 3.57,
    appText: 1.4,
    colorScheme: 'light',
    money: WORST_MONEY.dollars,
  },
  tablet: {
    ...PHONE,
    viewport: { width: 820, height: 1180 },
    colorScheme: 'light',
    money: WORST_MONEY.dollars,
  },
};

// Each file in tours/ walks through one part of the app and calls `inspect` at every screen, sheet and dialog.
const load = createRequire(__filename);
const tours = readdirSync(path.join(__dirname, 'tours')).map((file) => ({
  area: path.parse(file).name,
  tour: load(`./tours/${file}`).tour,
}));

for (const [look, { viewport, colorScheme, money, systemText, appText }] of Object.entries(LOOKS)) {
  test.describe(() => {
    test.use({ viewport, colorScheme, locale: money.locale, contextOptions: { reducedMotion: 'reduce' } });

    for (const { area, tour } of tours) {
      test(`every screen of ${area}: ${look}`, async ({ phone, page }) => {
        test.slow();
        const ledger = worstLedger(money, appText);

        const open = async (options = {}) => {
          await phone.open({ today: TODAY, ledger, pro: true, ...options });
          await phone.useDevPanel(`${systemText}×`);
        };

        const inspect = async (name) => {
          await expect
            .configure({ soft: true })
            .poll(() => page.evaluate(layoutFaults), name)
            .toEqual([]);
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().include('#app').analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
              name,
            )
            .toEqual([]);
          await photograph(page, `test-results/screens/${look}/${area}-${name}`);
        };

        await tour({ phone, open, inspect, ledger, money });
      });
    }
  });
}

/** Saves the screen as it shows and, where it scrolls, at its full length too. */
async function photograph(page, file) {
  await page.screenshot({ path: `${file}.png` });
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('#app div')]
        .filter(
          (element) =>
            !element.closest('[aria-hidden=true]') && getComputedStyle(element).overflowY === 'auto',
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hiddenHeight === 0) return;
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + hiddenHeight, 4000) });
  await page.screenshot({ path: `${file}.full.png` });
  await page.setViewportSize(viewport);
}
