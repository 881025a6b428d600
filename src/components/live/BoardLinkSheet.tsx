import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useBoardLink,
  useCreateBoardLink,
  useRevokeBoardLink,
} from '../../hooks/useBoard';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import {ConfirmSheet} from '../ConfirmSheet';
import {EmptyState} from '../EmptyState';
import {QueryView} from '../QueryView';
import {Sheet} from '../Sheet';
import {Skeleton} from '../Skeleton';
import {BoardLinkDetails} from './BoardLinkDetails';

interface BoardLinkPanelProps {
  tournamentId: string;
  onOpenBoard: (token: string) => void;
  onRevoke: () => void;
}

function BoardLinkPanel({
  tournamentId,
  onOpenBoard,
  onRevoke,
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
            token={token}
            onOpenBoard={() => onOpenBoard(token)}
            onRevoke={onRevoke}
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
  const revokeLink = useRevokeBoardLink();
  const [isConfirming, setIsConfirming] = useState(false);

  function openBoard(token: string): void {
    onClose();
    navigation.navigate('TvBoard', {token});
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirming}
        onClose={onClose}
        title={t('live.link.title')}>
        <BoardLinkPanel
          tournamentId={tournamentId}
          onOpenBoard={openBoard}
          onRevoke={() => setIsConfirming(true)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('live.link.revokeTitle')}
        message={t('live.link.revokeMessage')}
        confirmLabel={t('live.link.revoke')}
        isDestructive
        isLoading={revokeLink.isPending}
        onConfirm={() =>
          revokeLink.mutate(
            {params: {id: tournamentId}},
            {onSuccess: () => setIsConfirming(false)},
          )
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
