import type {ReactElement} from 'react';
import {ByCodeSheet} from './ByCodeSheet';
import {ByNameSheet} from './ByNameSheet';
import {NewcomerSheet} from './NewcomerSheet';

/** The sheets that admit a player without a pass. */
export function DoorSheets(): ReactElement {
  return (
    <>
      <ByNameSheet />
      <ByCodeSheet />
      <NewcomerSheet />
    </>
  );
}
