import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BoardLinkSheet} from '../../../../components/live/BoardLinkSheet';
import {ExportButtons} from '../../../../components/live/ExportButtons';
import {Sheet} from '../../../../components/Sheet';
import {useFloorContext} from '../../FloorContext';
import {FloorMenu} from './FloorMenu';

/**
 * The sheets that can present a share dialog. They stay mounted when the tournament ends,
 * because iOS would dismiss only the dialog and leave an empty modal over the app.
 */
export function SharingSheets(): ReactElement {
  const {t} = useTranslation();
  const {
    floor: {tournament},
    sheet,
    closeSheet,
  } = useFloorContext();
  return (
    <>
      <Sheet
        isOpen={sheet?.name === 'menu'}
        onClose={closeSheet}
        title={t('floor.menu')}>
        {!isTerminalStatus(tournament.status) && <FloorMenu />}
        <ExportButtons tournament={tournament} />
      </Sheet>
      <BoardLinkSheet
        tournamentId={tournament.id}
        isOpen={sheet?.name === 'boardLink'}
        onClose={closeSheet}
      />
    </>
  );
}
