import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBoardLink, useCreateBoardLink} from '../../hooks/useBoard';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import {EmptyState} from '../EmptyState';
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

interface BoardLinkSheetProps {
  tournamentId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function BoardLinkSheet({
  tournamentId,
  isOpen,
  onClose,
}: BoardLinkSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function openBoard(token: string): void {
    onClose();
    navigation.navigate('TvBoard', {token});
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('live.link.title')}>
      <BoardLinkPanel tournamentId={tournamentId} onOpenBoard={openBoard} />
    </Sheet>
  );
}
