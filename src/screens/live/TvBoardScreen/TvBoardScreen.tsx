import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import {Skeleton} from '../../../components/Skeleton';
import {useDevice} from '../../../device/DeviceContext';
import {useBoard} from '../../../hooks/useBoard';
import type {ScreenProps} from '../../../navigation/types';
import {BoardBackground} from './components/BoardBackground';
import {BoardCanvas} from './components/BoardCanvas';
import {BoardContent} from './components/BoardContent';
import {BoardToolbar} from './components/BoardToolbar';
import {useBoardSound} from './hooks/useBoardSound';

export function TvBoardScreen({route}: ScreenProps<'TvBoard'>): ReactElement {
  const {t} = useTranslation();
  const {KeepAwake} = useDevice();
  const query = useBoard(route.params.token);
  const sound = useBoardSound();

  return (
    <BoardBackground>
      <View className="flex-1">
        <QueryView
          query={query}
          skeleton={<Skeleton className="m-5 flex-1 rounded-3xl" />}>
          {board =>
            board ? (
              <>
                <KeepAwake />
                <BoardCanvas>
                  {isPortrait => (
                    <BoardContent
                      board={board}
                      isPortrait={isPortrait}
                      onLevelChange={sound.playChime}
                    />
                  )}
                </BoardCanvas>
              </>
            ) : (
              <EmptyState
                icon={Monitor}
                tone="warning"
                title={t('live.board.revoked')}
                hint={t('live.board.revokedHint')}
              />
            )
          }
        </QueryView>
      </View>
      <BoardToolbar sound={sound} />
    </BoardBackground>
  );
}
