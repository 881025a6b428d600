import {useState, type ReactElement} from 'react';
import {TextInput} from 'react-native';
import type {PanelPass} from '../../panelApi';
import {useDevStore} from '../devStore';
import {PanelButton, PanelSection, panelStyles} from './parts';
import {usePolledList} from './usePolledList';

interface CameraSectionProps {
  serverUrl: string;
  onPassSelected: () => void;
}

export function CameraSection({
  serverUrl,
  onPassSelected,
}: CameraSectionProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const passes = usePolledList<PanelPass>(
    `${serverUrl}/dev/passes?q=${encodeURIComponent(searchText)}`,
  );
  const heldPassToken = useDevStore(state => state.heldPassToken);

  function togglePass(token: string): void {
    if (token === heldPassToken) {
      useDevStore.setState({heldPassToken: null});
      return;
    }
    useDevStore.setState({heldPassToken: token});
    onPassSelected();
  }

  return (
    <PanelSection title="Hold a pass before the camera (newest first)">
      <TextInput
        aria-label="Find a pass"
        placeholder="Player, tournament or club"
        placeholderTextColor="#aaabad"
        value={searchText}
        onChangeText={setSearchText}
        style={[panelStyles.control, panelStyles.text]}
      />
      {passes.map(({token, playerName, state, tournamentTitle, clubName}) => (
        <PanelButton
          key={token}
          label={playerName}
          hint={`${tournamentTitle} · ${clubName} · ${state}`}
          isSelected={token === heldPassToken}
          onPress={() => togglePass(token)}
        />
      ))}
    </PanelSection>
  );
}
