import {create} from 'zustand';
import type {Coordinates} from '../device/types/map';

/** The position that the Clubs tab has read. It is never saved or sent to the server. */
export const usePositionStore = create<{position: Coordinates | null}>(() => ({
  position: null,
}));
