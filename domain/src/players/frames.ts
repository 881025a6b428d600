/** The player's results, statistics or achievements changed. */
export type PlayerServerFrame = {type: 'record_changed'};
