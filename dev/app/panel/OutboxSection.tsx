import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import type {OutboxMessage} from '../../panelApi';
import {PanelSection, panelStyles} from './parts';
import {usePolledList} from './usePolledList';

export function OutboxSection({serverUrl}: {serverUrl: string}): ReactElement {
  const messages = usePolledList<OutboxMessage>(`${serverUrl}/dev/outbox`);
  return (
    <PanelSection title="Mail and SMS (newest first)">
      {messages.length === 0 && (
        <Text style={panelStyles.hint}>
          Sign-in codes and alert copies appear here.
        </Text>
      )}
      {messages.map(({to, text}, index) => (
        <View key={index} style={panelStyles.control}>
          <Text style={panelStyles.hint}>{to}</Text>
          <Text selectable style={panelStyles.text}>
            {text}
          </Text>
        </View>
      ))}
    </PanelSection>
  );
}
