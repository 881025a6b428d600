import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerClient} from '../services/ServerClient';
import {useUserId} from '../store/sessionStore';

/** Keeps the socket connected as the current user, in the current language. */
export function useSocketConnection(): void {
  const {socket} = useServerClient();
  const userId = useUserId();
  const {language} = useTranslation().i18n;

  useEffect(() => {
    socket.connect();
    const unsubscribers = [focusManager, onlineManager].map(manager =>
      manager.subscribe(isRegained => isRegained && socket.checkConnection()),
    );
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      socket.disconnect();
    };
  }, [socket, userId, language]);
}
