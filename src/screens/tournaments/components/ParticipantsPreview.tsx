import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {QueryView} from '../../../components/QueryView';
import {SectionHeader} from '../../../components/SectionHeader';
import {SkeletonList} from '../../../components/Skeleton';
import {useParticipants} from '../../../hooks/useRegistrations';
import {ParticipantRow} from './ParticipantRow';

const PREVIEW_ROW_COUNT = 5;

export function ParticipantsPreview({
  tournamentId,
}: {
  tournamentId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const participantsQuery = useParticipants(tournamentId);
  const people = participantsQuery.data?.pages[0]?.items ?? [];

  return (
    <>
      <SectionHeader
        title={t('tournaments.participants.title')}
        action={
          people.length > PREVIEW_ROW_COUNT
            ? {
                label: t('tournaments.participants.showAll'),
                onPress: () =>
                  navigation.navigate('Participants', {tournamentId}),
              }
            : undefined
        }
      />
      <QueryView
        isSection
        query={participantsQuery}
        skeleton={<SkeletonList count={1} />}>
        {() => (
          <ListGroup>
            {people.slice(0, PREVIEW_ROW_COUNT).map(person => (
              <ParticipantRow key={person.userId} person={person} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
