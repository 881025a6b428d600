import {useState, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {App} from '../../App';
import type {Device} from '../../src/device/types/device';
import {createDevDevice} from './createDevDevice';
import {createDevServerClient} from './createDevServerClient';
import {openPanel, useDevStore} from './devStore';
import {DevPanel} from './panel/DevPanel';
import {PANEL_WIDTH} from './panel/parts';
import {SignInHint} from './panel/SignInHint';

const APP_COLUMN_WIDTH = 450;
/** From this window width, the panel fits in the margin beside the centred app. */
export const SIDE_BY_SIDE_WIDTH = APP_COLUMN_WIDTH + 2 * PANEL_WIDTH;

const styles = StyleSheet.create({
  shell: {flex: 1},
  drawer: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    right: 0,
    bottom: 0,
    width: PANEL_WIDTH,
  },
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 20,
    paddingVertical: 12,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#5454a9',
  },
  handleText: {
    color: '#ffffff',
    fontSize: 11,
    fontWeight: '700',
    textAlign: 'center',
  },
});

/** The real app, with the dev panel beside it. */
export function DevShell({
  serverUrl,
  device,
}: {
  serverUrl: string;
  device: Device;
}): ReactElement {
  const [app] = useState(() => (
    <App
      serverClient={createDevServerClient(serverUrl)}
      device={createDevDevice(device)}
    />
  ));
  const isPanelOpen = useDevStore(state => state.isPanelOpen);
  const {width} = useWindowDimensions();

  return (
    <View style={styles.shell}>
      {app}
      <SignInHint />
      {isPanelOpen ? (
        <View style={styles.drawer}>
          <DevPanel
            serverUrl={serverUrl}
            isCoveringApp={width < SIDE_BY_SIDE_WIDTH}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Dev panel"
          style={styles.handle}
          hitSlop={12}
          onPress={openPanel}>
          <Text style={styles.handleText}>{'D\nE\nV'}</Text>
        </Pressable>
      )}
    </View>
  );
}
