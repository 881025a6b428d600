import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBoardLink, useCreateBoardLink} from '../../hooks/useBoard';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import {EmptyState} from '../EmptyState';
import {IconButton} from '../IconButton';
import {QueryView} from '../QueryView';
import {Sheet} from '../Sheet';
import {Skeleton} from '../Skeleton';
import {BoardLinkDetails} from './BoardLinkDetails';

interface BoardLinkPanelProps {
  tournamentId: string;
  onOpenBoard: (token: string) => void;
}

function BoardLinkPanel({
  tournamentId,
  onOpenBoard,
}: BoardLinkPanelProps): ReactElement {
  const {t} = useTranslation();
  const query = useBoardLink(tournamentId);
  const createLink = useCreateBoardLink();
  useTournamentUpdates(tournamentId, ['getBoardLink']);

  return (
    <QueryView
      query={query}
      skeleton={<Skeleton className="h-80 rounded-3xl" />}>
      {({token}) =>
        token ? (
          <BoardLinkDetails
            tournamentId={tournamentId}
            token={token}
            onOpenBoard={() => onOpenBoard(token)}
          />
        ) : (
          <EmptyState
            icon={Monitor}
            title={t('live.link.intro')}
            hint={t('live.link.introHint')}
            className="py-2"
            action={{
              label: t('live.link.create'),
              isLoading: createLink.isPending,
              onPress: () => createLink.mutate({params: {id: tournamentId}}),
            }}
          />
        )
      }
    </QueryView>
  );
}

export function BoardLinkButton({
  tournamentId,
}: {
  tournamentId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openBoard(token: string): void {
    setIsOpen(false);
    navigation.navigate('TvBoard', {token});
  }

  return (
    <>
      <IconButton
        icon={Monitor}
        label={t('live.link.title')}
        variant="outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('live.link.title')}>
        <BoardLinkPanel tournamentId={tournamentId} onOpenBoard={openBoard} />
      </Sheet>
    </>
  );
}
