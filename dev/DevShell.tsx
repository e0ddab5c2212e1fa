import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';
import { createLedgerStore } from '@/db/ledgerStore';
import type { Services } from '@/services/types';

import { DevPanel } from './panel/DevPanel';
import type { Sample } from './samples/sample';
import type { StandIns } from './standIns/standIns';

const WIDE_WINDOW = 900;

/** The app at phone size with the dev panel beside it or, on a narrow window, behind a handle. */
export function DevShell({ services, standIns }: { services: Services; standIns: StandIns }): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW;
  const [isPanelOpen, setPanelOpen] = useState(false);
  const [isRunning, setRunning] = useState(true);

  const loadSample = async ({ today, isPro, build }: Sample): Promise<void> => {
    setRunning(false);
    const store = createLedgerStore(services.storage);
    await store.erase();
    await store.save(build());
    standIns.clock.switches.set({ today });
    await standIns.billing.switches.set({ offline: false, refusing: false, pending: false, expired: !isPro });
    if (isPro) await standIns.billing.purchase('yearly');
    setRunning(true);
  };

  return (
    <View style={[styles.window, isWide && styles.desk]}>
      <View id="app" style={isWide ? styles.phone : styles.fill}>
        {isRunning && <App services={services} />}
      </View>
      {isWide || isPanelOpen ? (
        <View
          role="complementary"
          aria-label="Dev panel"
          style={isWide ? styles.sidePanel : StyleSheet.absoluteFill}
        >
          <DevPanel
            standIns={standIns}
            onLoadSample={loadSample}
            onClose={isWide ? undefined : () => setPanelOpen(false)}
          />
        </View>
      ) : (
        <View role="complementary" style={styles.margin}>
          <Pressable
            id="dev-handle"
            role="button"
            aria-label="Open dev panel"
            onPress={() => setPanelOpen(true)}
            style={styles.handle}
          >
            <View style={styles.grip} />
          </Pressable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  desk: { alignItems: 'center', justifyContent: 'center', gap: 32, padding: 16, backgroundColor: '#2B3533' },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  sidePanel: { width: 380, height: '100%', maxHeight: 844, borderRadius: 20, overflow: 'hidden' },
  // Narrower than the page's margin, where no control stands.
  margin: { position: 'absolute', top: '40%', right: 0 },
  handle: { width: 14, height: 64, alignItems: 'flex-end' },
  grip: { flex: 1, width: 5, borderTopLeftRadius: 5, borderBottomLeftRadius: 5, backgroundColor: '#7C8985' },
});
