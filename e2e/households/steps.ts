import { openAccount, typeBirthDate } from '../minimums/steps';
import { expect } from '../support/test';

/** Fills in the last account on the screen. */
export async function typeAccount(phone, { name, type, balance, alreadyTaken = '' }) {
  await phone.field('Account name').last().fill(name);
  await phone.button('Account type').last().click();
  await phone.choose(type);
  await phone.field('Current balance').last().fill(balance);
  await phone.field('Already taken this year').last().fill(alreadyTaken);
}

/** Goes through Setup on a new phone, in the currency that it offers. */
export async function install(phone, { today, rate, accounts: [first, ...others] }) {
  await phone.open({ today });
  await phone.tap('Next');
  await typeAccount(phone, first);
  for (const account of others) {
    await phone.tap('Add another account');
    await typeAccount(phone, account);
  }
  await phone.tap('Next');
  await phone.choose(rate);
  await phone.tap('Next');
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Finish');
}

export async function buyPro(phone) {
  await phone.tab('Settings');
  await phone.tap('Free plan');
  await phone.choose('Lifetime');
  await phone.tap('Buy');
}

export async function startFirstEstimate(phone, account: string, birthDate: string) {
  await openAccount(phone, account);
  await phone.tap('Add a required minimum');
  await phone.choose('Estimate');
  await typeBirthDate(phone, birthDate);
}

export async function backToHome(phone) {
  await phone.tap('Back');
  await phone.tab('Home');
}

export async function withdraw(phone, { amount, from, tax = '', movedTo = '', repeat = '' }) {
  await phone.tap('+ Withdrawal');
  await phone.type('Amount', amount);
  await phone.pick('Account', from);
  if (repeat) await phone.pick('Repeat', repeat);
  if (tax || movedTo) await phone.tap('More details');
  if (tax) await phone.type('Tax withheld', tax);
  if (movedTo) await phone.pick('Moved to another of my accounts', movedTo);
  await phone.tap('Save');
}

/** Comes back to this many regular withdrawals, and logs them all. */
export async function catchUp(phone, day: string, count: number) {
  await phone.comeBackOn(day);
  await phone.tap('Review');
  await phone.tap(`Log ${count} withdrawals`);
}

export async function changeRegular(phone, account: string, amount: string) {
  await phone.tap('Already planned');
  await phone.page.getByRole('button', { name: new RegExp(`${account}.*Every month`) }).click();
  await phone.type('Amount', amount);
  await phone.tap('Save');
  await phone.tap('Back');
}

export async function updateBalances(phone, balances: Record<string, string>) {
  await phone.tap('Update balances');
  for (const [account, balance] of Object.entries(balances)) await phone.type(account, balance);
  await phone.tap('Save');
}

export async function expectBalances(phone, balances: Record<string, string>) {
  await phone.tab('Accounts');
  await phone.expectFigures(balances);
  await phone.tab('Home');
}

export async function expectStillToTake(phone, account: string, amount: string) {
  await openAccount(phone, account);
  await phone.expectFigures({ 'Still to take': amount });
  await backToHome(phone);
}

export async function expectYearTotals(phone, figures: Record<string, string>) {
  await phone.tap('See all');
  await phone.expectFigures(figures);
  await phone.tap('Back');
}

export async function expectNotice(phone, sentence: string) {
  await expect(phone.button(sentence)).toBeVisible();
}
