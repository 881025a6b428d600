import axios from 'axios';
import {useTransition, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {setSession} from '../../../src/store/sessionStore';
import {closePanel, useDevStore} from '../devStore';
import {CameraSection} from './CameraSection';
import {LoginSection} from './LoginSection';
import {OutboxSection} from './OutboxSection';
import {PanelButton, panelStyles} from './parts';
import {SwitchSection} from './SwitchSection';

interface DevPanelProps {
  serverUrl: string;
  /** A panel that covers the app closes once a login or a pass is chosen. */
  isCoveringApp: boolean;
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

  function closePanelIfCoveringApp(): void {
    if (isCoveringApp) {
      closePanel();
    }
  }

  return (
    <ScrollView
      role="complementary"
      aria-label="Dev panel"
      keyboardShouldPersistTaps="handled"
      style={panelStyles.panel}
      contentContainerStyle={panelStyles.content}>
      <View style={panelStyles.row}>
        <PanelButton label="Hide the panel" onPress={closePanel} />
        <PanelButton
          label={isReseeding ? 'Reseeding…' : 'Reseed the demo'}
          onPress={() => isReseeding || startReseeding(reseedDemo)}
        />
      </View>
      <SwitchSection />
      <LoginSection
        serverUrl={serverUrl}
        onSignedIn={closePanelIfCoveringApp}
      />
      <CameraSection
        serverUrl={serverUrl}
        onPassSelected={closePanelIfCoveringApp}
      />
      <OutboxSection serverUrl={serverUrl} />
    </ScrollView>
  );
}
