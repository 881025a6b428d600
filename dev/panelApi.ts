export interface TestLogin {
  contact: string;
  name: string;
  description: string;
}

export interface OutboxMessage {
  to: string;
  text: string;
}

export interface PanelPass {
  token: string;
  playerName: string;
  state: string;
  tournamentTitle: string;
  clubName: string;
}
