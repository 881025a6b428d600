import type {Coordinates} from '@finalka/domain/clubs/schemas';
import {useCallback, useEffect} from 'react';
import {useDevice} from '../../../device/DeviceContext';
import {usePositionStore} from '../../../store/positionStore';

interface DevicePosition {
  position: Coordinates | null;
  /** Does nothing after a denial, so that it never prompts again. */
  refreshPosition: () => Promise<void>;
}

/** Reads the position once, on mount. */
export function useDevicePosition(): DevicePosition {
  const {getCurrentPosition} = useDevice();
  const {position} = usePositionStore();
  const readPosition = useCallback(async () => {
    usePositionStore.setState({position: await getCurrentPosition()});
  }, [getCurrentPosition]);

  useEffect(() => {
    void readPosition();
  }, [readPosition]);

  async function refreshPosition(): Promise<void> {
    if (position) {
      await readPosition();
    }
  }

  return {position, refreshPosition};
}
