import { type ReactNode, useSyncExternalStore } from 'react';
import { Text, TextInput } from 'react-native';

import { isCalendarDate } from '@/domain/dates';

import type { StandIns } from '../standIns/standIns';
import type { Switchboard } from '../standIns/switchboard';
import { PanelButton, PanelSection, panelStyles } from './controls';

const SYSTEM_TEXT_SCALES = [1, 1.35, 2, 3.57];

const ENROLMENTS = [
  ['enrolled', 'Face enrolled'],
  ['passcodeOnly', 'Passcode only'],
  ['noPasscode', 'No passcode'],
] as const;

function useSwitches<State>({ switches }: { switches: Switchboard<State> }): State {
  return useSyncExternalStore(switches.subscribe, switches.get);
}

/** What a phone has settings and hardware for. */
export function BrowserSections({ clock, systemText, faceScan, reminders }: StandIns): ReactNode {
  const { today } = useSwitches(clock);
  const { scale } = useSwitches(systemText);
  const { enrolment, passes } = useSwitches(faceScan);
  const { allowed, scheduled } = useSwitches(reminders);

  return (
    <>
      <PanelSection title="Today">
        <TextInput
          key={today}
          aria-label="Today is"
          placeholder="YYYY-MM-DD"
          defaultValue={today ?? ''}
          onChangeText={(text) => isCalendarDate(text) && clock.switches.set({ today: text })}
          style={[panelStyles.control, panelStyles.text]}
        />
        <PanelButton
          label="Real clock"
          isOn={today === null}
          onPress={() => clock.switches.set({ today: null })}
        />
      </PanelSection>
      <PanelSection title="System text size">
        {SYSTEM_TEXT_SCALES.map((option) => (
          <PanelButton
            key={option}
            label={`${option}×`}
            isOn={option === scale}
            onPress={() => systemText.switches.set({ scale: option })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Face scan">
        <PanelButton
          label="Scan fails"
          isOn={!passes}
          onPress={() => faceScan.switches.set({ passes: !passes })}
        />
        {ENROLMENTS.map(([option, label]) => (
          <PanelButton
            key={option}
            label={label}
            isOn={option === enrolment}
            onPress={() => faceScan.switches.set({ enrolment: option })}
          />
        ))}
      </PanelSection>
      <PanelSection title={`Notifications: ${scheduled.length} scheduled`}>
        <PanelButton
          label="Permission refused"
          isOn={!allowed}
          onPress={() => reminders.switches.set({ allowed: !allowed })}
        />
        <PanelButton label="Tap a notification" onPress={reminders.tap} />
        {scheduled.map(({ date, text }) => (
          <Text key={date} style={panelStyles.text}>{`${date}: ${text}`}</Text>
        ))}
      </PanelSection>
    </>
  );
}
