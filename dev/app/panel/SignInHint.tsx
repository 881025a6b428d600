import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Text} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {useUserId} from '../../../src/store/sessionStore';
import {openPanel, useDevStore} from '../devStore';

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 10,
    alignSelf: 'center',
    borderRadius: 22,
    backgroundColor: '#5454a9',
    paddingHorizontal: 16,
    paddingVertical: 13,
  },
  text: {color: '#ffffff', fontSize: 14, fontWeight: '700'},
});

function Hint({
  text,
  onPress,
}: {
  text: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable role="button" style={styles.hint} onPress={onPress}>
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

/** Shows the requested code over the app or, while signed out, a hint about the test logins. */
export function SignInHint(): ReactElement | null {
  const {oneTimeCode, isPanelOpen} = useDevStore();
  const isSignedIn = useUserId() !== undefined;

  if (oneTimeCode) {
    return (
      <Hint
        text={`DEV · Your code is ${oneTimeCode}`}
        onPress={() => useDevStore.setState({oneTimeCode: null})}
      />
    );
  }
  if (isSignedIn || isPanelOpen) {
    return null;
  }
  return <Hint text="DEV · Choose a test login" onPress={openPanel} />;
}
