import type {ActionResult} from '@finalka/domain/floor/schemas';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../../components/Card';
import {ClockControl} from '../../../../components/live/ClockControl';
import {ExportButtons} from '../../../../components/live/ExportButtons';
import {Screen} from '../../../../components/Screen';
import {ScreenBannerProvider} from '../../../../components/ScreenBanner';
import type {ApiQuery} from '../../../../hooks/useApi';
import {DoorSheets} from '../../components/DoorSheets';
import {useFloorContext} from '../../FloorContext';
import {ActionBar} from './ActionBar';
import {BalanceSheet} from './BalanceSheet';
import {BoardLinkButton} from './BoardLinkButton';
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

interface OpenFloorProps {
  query: ApiQuery<'getFloor'>;
  lastResult: ActionResult | null;
}

export function OpenFloor({query, lastResult}: OpenFloorProps): ReactElement {
  const {tournament} = useFloorContext().floor;
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const clock = <ClockControl tournamentId={tournament.id} />;

  return (
    <>
      {/* The offline banner would push the rows down, so UndoBar reports a lost connection instead. */}
      <ScreenBannerProvider value={null}>
        <Screen
          title={tournament.title}
          headerRight={<BoardLinkButton />}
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
      <DoorSheets />
      <PlayerSheet />
      <MoveSheet />
      <BalanceSheet />
      <ReseatSheet />
      <TablesSheet />
      <FinalTableSheet />
      <FinishSheet />
    </>
  );
}
