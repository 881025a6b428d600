import type {ActionResult, Floor} from '@finalka/domain/floor/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../../components/Card';
import {BoardLinkButton} from '../../../../components/live/BoardLinkButton';
import {ClockControl} from '../../../../components/live/ClockControl';
import {ExportButtons} from '../../../../components/live/ExportButtons';
import {Screen} from '../../../../components/Screen';
import {ScreenBannerProvider} from '../../../../components/ScreenBanner';
import {Sheet} from '../../../../components/Sheet';
import type {ApiQuery} from '../../../../hooks/useApi';
import {FloorProvider} from '../../components/FloorProvider';
import {useFloorContext} from '../../FloorContext';
import {ActionBar} from './ActionBar';
import {BalanceSheet} from './BalanceSheet';
import {FinalTableSheet} from './FinalTableSheet';
import {FinishSheet} from './FinishSheet';
import {FloorMenu} from './FloorMenu';
import {MoveSheet} from './MoveSheet';
import {PlayerSheet} from './PlayerSheet';
import {ReseatSheet} from './ReseatSheet';
import {RosterList} from './RosterList';
import {TableList} from './TableList';
import {TablesSheet} from './TablesSheet';
import {UndoBar} from './UndoBar';

const MIN_WIDE_WINDOW_WIDTH = 1000;

function MenuSheet(): ReactElement {
  const {t} = useTranslation();
  const {floor, sheet, closeSheet} = useFloorContext();
  return (
    <Sheet
      isOpen={sheet?.name === 'menu'}
      onClose={closeSheet}
      title={t('floor.menu')}>
      <FloorMenu />
      <ExportButtons tournament={floor.tournament} />
    </Sheet>
  );
}

interface OpenFloorProps {
  floor: Floor;
  query: ApiQuery<'getFloor'>;
}

export function OpenFloor({floor, query}: OpenFloorProps): ReactElement {
  const {tournament} = floor;
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [lastResult, setLastResult] = useState<ActionResult | null>(null);
  const clock = <ClockControl tournamentId={tournament.id} />;

  return (
    <FloorProvider floor={floor} onResult={setLastResult}>
      {/* The offline banner would push the rows down, so UndoBar reports a lost connection instead. */}
      <ScreenBannerProvider value={null}>
        <Screen
          title={tournament.title}
          headerRight={<BoardLinkButton tournamentId={tournament.id} />}
          body="fixed"
          isWide={isWide}
          footer={
            <View className={isWide ? 'flex-row gap-5' : 'gap-2'}>
              <View className={isWide ? 'flex-1' : ''}>
                <UndoBar lastResult={lastResult} />
              </View>
              <View className={isWide ? 'w-80' : ''}>
                <ActionBar hasMenuButton={!isWide} />
              </View>
            </View>
          }>
          {isWide ? (
            <View className="flex-1 flex-row">
              <View className="z-10 -mr-5 flex-1">
                <RosterList query={query} />
              </View>
              <View className="flex-1">
                <TableList query={query} />
              </View>
              <View className="mr-5 w-80">
                <ScrollView contentContainerClassName="gap-3 pb-4 pt-2">
                  {clock}
                  <Card className="py-1.5">
                    <FloorMenu />
                  </Card>
                  <ExportButtons tournament={tournament} />
                </ScrollView>
              </View>
            </View>
          ) : (
            <RosterList query={query} header={clock} includesTables />
          )}
        </Screen>
      </ScreenBannerProvider>
      <MenuSheet />
      <PlayerSheet />
      <MoveSheet />
      <BalanceSheet />
      <ReseatSheet />
      <TablesSheet />
      <FinalTableSheet />
      <FinishSheet />
    </FloorProvider>
  );
}
