import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMemoryStorage } from '../dev/standIns/memoryStorage';
import { createStandIns } from '../dev/standIns/standIns';
import { App } from '../src/App';
import { phoneBackButton } from '../src/services/phoneBackButton';
import { storedValues } from './storedValues';

/** Renders the whole app on a phone's preset. `prepare` can script its services first. */
export async function launchApp({ today, ledger, pro = false, prepare = undefined }) {
  const now = new Date(`${today}T12:00`);
  jest.useFakeTimers({ now, doNotFake: ['queueMicrotask'] });
  const storage = createMemoryStorage(await storedValues({ ledger, pro, now }));
  let idsMade = 0;
  const services = {
    ...createStandIns(storage),
    storage,
    appSwitcher: { setContentHidden: jest.fn() },
    appVersion: '1.0.0',
    backButton: phoneBackButton,
    datePicker: { presentation: 'dialog', Picker: () => null },
    files: { clearCache: jest.fn(), pick: jest.fn(), sharePdf: jest.fn(), shareText: jest.fn() },
    haptics: { tick: jest.fn() },
    links: { open: jest.fn(async () => undefined), openPhoneSettings: jest.fn() },
    locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
    newId: () => `made-${++idsMade}`,
    screenReader: { announce: jest.fn(), focus: jest.fn() },
  };
  prepare?.(services);
  render(<App services={services} />);
  await settle();
  return services;
}

export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export const openTab = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
