import { changed, ledgerWith, withdrawal } from '../test/ledgers';
import { setPreferences } from '../src/domain/preferences';
import { expect, test } from './support/test';

const today = '2027-06-15';

async function openLab(phone, options = {}) {
  await phone.open({ today, ledger: ledgerWith({ today }), ...options });
  await phone.tab('Rate Lab');
}

const card = (phone, rate) => phone.control('group', rate);
const estimates = (phone) => phone.control('group', 'Lasts (estimate)');

test('acceptance 6: 100,000 at 5% with no growth lasts 20 years', async ({ phone }) => {
  await openLab(phone);
  await expect(phone.field('Yearly growth')).toHaveValue('0');
  await phone.type('Starting base', '100,000');
  await expect(card(phone, '5%')).toContainText('$5,000.00 a year');
  await expect(estimates(phone)).toHaveText([/33 years/, /25 years/, /20 years/]);
  await phone.type('Starting base', '100,000.10');
  await expect(card(phone, '5%')).toContainText(/\$5,000.01 a year.*20 years/);
});

test('inflation shortens an estimate, and a loss needs no minus key', async ({ phone, page }) => {
  await openLab(phone);
  await phone.type('Rate 3', '10');
  await phone.tap('+/−');
  await expect(phone.field('Yearly growth')).toBeFocused();
  await page.keyboard.type('5');
  await expect(phone.field('Yearly growth')).toHaveValue('-5');
  await expect(card(phone, '10%')).toContainText(/\D7 years/);
  await phone.tap('+/−');
  await expect(phone.field('Yearly growth')).toHaveValue('5');

  await phone.type('Yearly growth', '4');
  await expect(card(phone, '4%')).toContainText('50+ years');
  await phone.type('Yearly inflation', '3');
  await expect(page.getByRole('img', { name: 'At 4% it lasts 29 years.' })).toBeVisible();
});

test('a blank or wrong rate is left out, and another wrong field stops only its own view', async ({
  phone,
}) => {
  await openLab(phone);
  await phone.type('Rate 1', '');
  await phone.type('Rate 2', '11');
  await expect(phone.text(/^Enter a rate/)).toHaveText(['Enter a rate from 0.5% to 10%.']);
  await expect(estimates(phone)).toHaveText([/20 years/]);

  await phone.type('Yearly growth', '12');
  await expect(phone.text('Check the marked field above.')).toBeVisible();
  await phone.choose('In the past');
  await expect(card(phone, '5%')).toContainText('93 of 123');
  await phone.type('Rate 3', '');
  await expect(phone.text('Enter a rate above')).toBeVisible();
  await phone.choose('Steady growth');
  await expect(phone.text('Enter a rate from -5% to 10%.')).toBeVisible();
});

test('"Use this rate" asks first, and takes the rate without the what-if base', async ({ phone }) => {
  await openLab(phone);
  await phone.type('Starting base', '100000');
  await phone.button('Use this rate').last().click();
  await phone.tap('Cancel');
  await expect(card(phone, '4%')).toContainText('Your rate');

  await phone.button('Use this rate').last().click();
  await phone.expectFigures({ 'Allowance now': '$20,000.00', 'New allowance': '$25,000.00' });
  await phone.tap('Use 5%');
  await expect(card(phone, '5%')).toContainText('Your rate');
  await phone.tab('Home');
  await phone.expectFigures({ Allowance: '$25,000.00' });
});

test('the starting base follows the plan until it is typed over', async ({ phone }) => {
  const ledger = changed(
    ledgerWith({ today }),
    today,
    withdrawal({ amount: 10_000_00, date: today }),
    setPreferences({ autoRecalc: true }),
  );
  await openLab(phone, { ledger, pro: true });
  await expect(phone.field('Starting base')).toHaveValue('500,000.00');
  await phone.comeBackOn('2028-01-02');
  await expect(phone.field('Starting base')).toHaveValue('490,000.00');

  await phone.type('Starting base', '123');
  await phone.comeBackOn(today);
  await phone.tab('Home');
  await phone.expectFigures({ Allowance: '$20,000.00' });
  await phone.tab('Rate Lab');
  await expect(phone.field('Starting base')).toHaveValue('123');
});

test('the past is replayed, and a start year is chosen by button or by touch', async ({ phone, page }) => {
  await openLab(phone);
  await phone.choose('In the past');
  await expect(card(phone, '4%')).toContainText(
    'Lasted 30 years in 119 of 123 past start years. The shortest was 25 years, starting in 1966.',
  );
  await expect(phone.text('Robert Shiller')).toBeVisible();
  const strip = page.getByRole('img', { name: /^4% from/ });
  await expect(strip).toHaveAccessibleName(
    '4% from 1966: Ran short after 25 years. Start years that ran short: 1965 to 1966, 1968 to 1969.',
  );

  await phone.tap('Next start year');
  await expect(strip).toHaveAccessibleName(/^4% from 1967: Ended with/);
  await expect(phone.announcements()).toContainText('Starting in 1967.');

  const touch = async (share) => {
    await strip.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await strip.boundingBox();
    await page.mouse.click(x + width * share, y + height / 2);
  };
  await touch(0.5);
  await expect(phone.heading('Starting in 1932')).toBeVisible();
  await touch(0.99);
  await expect(phone.heading('Starting in 1993')).toBeVisible();
  await expect(phone.button('Next start year')).toBeDisabled();

  await phone.type('Yearly fees', '1');
  await expect(card(phone, '4%')).toContainText('110 of 123');
  await phone.type('Length of retirement', '50');
  await expect(phone.heading('Starting in 1973')).toBeVisible();
});

test('the starting base follows the currency', async ({ phone, page }) => {
  await openLab(phone);
  await phone.tab('Settings');
  await phone.tap('Currency');
  await page.getByLabel('Search currencies').fill('JPY');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await phone.tap('Change currency');
  await phone.tab('Rate Lab');
  await expect(phone.field('Starting base')).toHaveValue('500,000');
  await expect(card(phone, '4%')).toContainText('¥20,000 a year');
});
