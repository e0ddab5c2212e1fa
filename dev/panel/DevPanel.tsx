import { type ReactNode, useSyncExternalStore } from 'react';
import { Platform, ScrollView } from 'react-native';

import type { Sample } from '../samples/sample';
import { SAMPLES } from '../samples/samples';
import type { StandIns } from '../standIns/standIns';
import { BrowserSections } from './BrowserSections';
import { PanelButton, PanelSection, panelStyles } from './controls';

interface DevPanelProps {
  standIns: StandIns;
  onLoadSample: (sample: Sample) => void;
  onClose?: () => void;
}

const STORE_SWITCHES = [
  ['offline', 'Store offline'],
  ['refusing', 'Store refuses'],
  ['pending', 'Purchases wait'],
  ['expired', 'Pro expired'],
] as const;

export function DevPanel({ standIns, onLoadSample, onClose }: DevPanelProps): ReactNode {
  const { switches } = standIns.billing;
  const store = useSyncExternalStore(switches.subscribe, switches.get);
  return (
    <ScrollView style={panelStyles.panel} contentContainerStyle={panelStyles.content}>
      {onClose && <PanelButton label="Hide dev panel" onPress={onClose} />}
      <PanelSection title="Load a sample household">
        {SAMPLES.map((sample) => (
          <PanelButton key={sample.name} label={sample.name} onPress={() => onLoadSample(sample)} />
        ))}
      </PanelSection>
      <PanelSection title="Store">
        {STORE_SWITCHES.map(([name, label]) => (
          <PanelButton
            key={name}
            label={label}
            isOn={store[name]}
            onPress={() => switches.set({ [name]: !store[name] })}
          />
        ))}
      </PanelSection>
      {Platform.OS === 'web' && <BrowserSections {...standIns} />}
    </ScrollView>
  );
}
