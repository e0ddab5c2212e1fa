import { expect } from './test';

/** Checks the dev panel's list of scheduled reminders, where each reads "date: text". */
export async function expectReminders(phone, ...lines) {
  await phone.tap('Open dev panel');
  for (const line of lines) {
    await expect(
      phone.page.getByRole('complementary').getByText(line, { exact: true }).first(),
    ).toBeVisible();
  }
  await phone.tap('Hide dev panel');
}
