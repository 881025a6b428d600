export type FloorParamList = {
  Scanner: {tournamentId?: string} | undefined;
  LiveControl: {tournamentId: string};
  FloorLog: {tournamentId: string};
};
