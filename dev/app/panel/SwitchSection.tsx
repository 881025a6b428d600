import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {useDevStore} from '../devStore';
import {PanelButton, PanelSection, panelStyles} from './parts';

const SWITCHES = [
  ['isOffline', 'Offline'],
  ['usesRealCamera', 'Real camera'],
  ['usesTimerPush', 'Timer alerts'],
] as const;

const LOCATIONS = [
  ['device', 'Real'],
  ['kazan', 'In Kazan'],
  ['denied', 'Denied'],
] as const;

export function SwitchSection(): ReactElement {
  const state = useDevStore();
  return (
    <PanelSection title="Device">
      <View style={panelStyles.row}>
        {SWITCHES.map(([name, label]) => (
          <PanelButton
            key={name}
            label={label}
            isSelected={state[name]}
            onPress={() => useDevStore.setState({[name]: !state[name]})}
          />
        ))}
      </View>
      <Text style={panelStyles.hint}>Location</Text>
      <View style={panelStyles.row}>
        {LOCATIONS.map(([location, label]) => (
          <PanelButton
            key={location}
            label={label}
            isSelected={state.location === location}
            onPress={() => useDevStore.setState({location})}
          />
        ))}
      </View>
    </PanelSection>
  );
}
