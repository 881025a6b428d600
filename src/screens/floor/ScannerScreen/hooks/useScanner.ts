import {summarizePass} from '@finalka/domain/floor/door';
import {
  walkInCodeSchema,
  type PassSummary,
} from '@finalka/domain/floor/schemas';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {useRef, useState} from 'react';
import {useDevice} from '../../../../device/DeviceContext';
import type {RequestError} from '../../../../services/ApiClient';
import {createIdempotentSender} from '../../../../services/createIdempotentSender';
import {useServerClient} from '../../../../services/ServerClient';
import {createScanGate} from '../createScanGate';

export interface Admission {
  pass: PassSummary | null;
  /** Absent for a scanned pass, whose response names no log entry. */
  entryId?: number;
}

export type ScanState =
  | {status: 'idle' | 'checking'}
  | ({status: 'accepted'} & Admission)
  | {status: 'rejected'; error: RequestError; text: string};

interface Scanner {
  scan: ScanState;
  handleFrame: (text: string) => void;
  verifyCode: (text: string) => void;
  showAccepted: (admission: Admission) => void;
  /** Unlike `scanNext`, does not scan a pass that is still in view again. */
  clearResult: () => void;
  scanNext: () => void;
}

function isWalkInCode(text: string): boolean {
  return walkInCodeSchema.safeParse(text).success;
}

/** Any pass of the club is accepted. `tournament` is the one that a scanned walk-in code enters. */
export function useScanner(
  tournament: TournamentSummary | undefined,
  isTournamentLoading: boolean,
): Scanner {
  const {api} = useServerClient();
  const {vibrate} = useDevice();
  const [gate] = useState(createScanGate);
  const [sendOnce] = useState(createIdempotentSender);
  const [scan, setScan] = useState<ScanState>({status: 'idle'});
  // Frames arrive faster than the screen renders, so state would be stale here.
  const isCheckingRef = useRef(false);

  async function sendCode(text: string, scanId: string): Promise<Admission> {
    if (!tournament || !isWalkInCode(text)) {
      return {pass: await api.call('checkIn', {body: {token: text, scanId}})};
    }
    const {player, entry} = await api.call('admitWalkIn', {
      params: {id: tournament.id},
      body: {code: text, actionId: scanId},
    });
    return {
      pass: player && summarizePass(tournament, player),
      entryId: entry?.id,
    };
  }

  function showAccepted(admission: Admission): void {
    vibrate('success');
    setScan({status: 'accepted', ...admission});
  }

  function verifyCode(text: string): void {
    isCheckingRef.current = true;
    setScan({status: 'checking'});
    sendOnce(text, scanId => sendCode(text, scanId))
      .then(showAccepted, (error: RequestError) => {
        vibrate('error');
        setScan({status: 'rejected', error, text});
      })
      .finally(() => {
        isCheckingRef.current = false;
      });
  }

  return {
    scan,
    verifyCode,
    showAccepted,
    handleFrame(text) {
      const isBusy =
        isCheckingRef.current || (isTournamentLoading && isWalkInCode(text));
      if (gate.acceptFrame(text, Date.now(), isBusy)) {
        verifyCode(text);
      }
    },
    clearResult: () => setScan({status: 'idle'}),
    scanNext() {
      gate.reset();
      setScan({status: 'idle'});
    },
  };
}
