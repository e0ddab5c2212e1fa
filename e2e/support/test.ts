import { test as base, expect } from '@playwright/test';

import { Phone } from './Phone';

/** Every test gets the app as `phone`, and fails if the page throws or logs an error. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await run(new Phone(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
