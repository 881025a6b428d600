import axios from 'axios';
import {useTransition, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {setSession} from '../../../src/store/sessionStore';
import {useDevStore} from '../devStore';
import {CameraSection} from './CameraSection';
import {LoginSection} from './LoginSection';
import {OutboxSection} from './OutboxSection';
import {PanelButton, panelStyles} from './parts';
import {SwitchSection} from './SwitchSection';

interface DevPanelProps {
  serverUrl: string;
  /** A panel that covers the app closes after a test login. */
  isCoveringApp: boolean;
}

function closePanel(): void {
  useDevStore.setState({isPanelOpen: false});
}

export function DevPanel({
  serverUrl,
  isCoveringApp,
}: DevPanelProps): ReactElement {
  const [isReseeding, startReseeding] = useTransition();

  async function reseedDemo(): Promise<void> {
    setSession(null);
    useDevStore.setState({heldPassToken: null});
    await axios.post(`${serverUrl}/dev/demo`, {});
  }

  return (
    <ScrollView
      role="complementary"
      aria-label="Dev panel"
      style={panelStyles.panel}
      contentContainerStyle={panelStyles.content}>
      <View style={panelStyles.row}>
        <PanelButton label="Hide the dev panel" onPress={closePanel} />
        <PanelButton
          label={isReseeding ? 'Reseeding…' : 'Reseed the demo'}
          onPress={() => isReseeding || startReseeding(reseedDemo)}
        />
      </View>
      <OutboxSection serverUrl={serverUrl} />
      <LoginSection
        serverUrl={serverUrl}
        onSignedIn={() => isCoveringApp && closePanel()}
      />
      <SwitchSection />
      <CameraSection serverUrl={serverUrl} />
    </ScrollView>
  );
}
