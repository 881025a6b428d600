import type {ComponentProps, ReactElement} from 'react';
import {useServerClient} from '../../services/ServerClient';
import {Avatar} from '../Avatar';

interface PersonAvatarProps extends Pick<
  ComponentProps<typeof Avatar>,
  'size' | 'hasRing'
> {
  person: {displayName: string | null; photoUrl: string | null} | undefined;
}

export function PersonAvatar({
  person,
  ...avatar
}: PersonAvatarProps): ReactElement {
  const {serverUrl} = useServerClient();
  return (
    <Avatar
      name={person?.displayName ?? ''}
      photoUrl={person?.photoUrl && serverUrl + person.photoUrl}
      {...avatar}
    />
  );
}
