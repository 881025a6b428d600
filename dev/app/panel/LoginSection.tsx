import axios from 'axios';
import type {ReactElement} from 'react';
import {setSession, type Session} from '../../../src/store/sessionStore';
import type {TestLogin} from '../../panelApi';
import {useDevStore} from '../devStore';
import {PanelButton, PanelSection} from './parts';
import {usePolledList} from './usePolledList';

interface LoginSectionProps {
  serverUrl: string;
  onSignedIn: () => void;
}

export function LoginSection({
  serverUrl,
  onSignedIn,
}: LoginSectionProps): ReactElement {
  const logins = usePolledList<TestLogin>(`${serverUrl}/dev/logins`);

  async function signIn(contact: string): Promise<void> {
    setSession(null);
    const response = await axios.post<Session>(`${serverUrl}/dev/sessions`, {
      contact,
    });
    setSession(response.data);
    useDevStore.setState({oneTimeCode: null});
    onSignedIn();
  }

  return (
    <PanelSection title="Test logins (one session per tab)">
      {logins.map(({contact, name, description}) => (
        <PanelButton
          key={contact}
          label={name}
          hint={`${description} · ${contact}`}
          onPress={() => signIn(contact)}
        />
      ))}
    </PanelSection>
  );
}
