import {MODERATOR_CONTACT} from '../environment';
import type {TestLogin} from '../panelApi';

export const TEST_LOGINS = {
  regular: {
    contact: '+79000000001',
    name: 'Северный Лис',
    description: 'Player with a pass for today',
  },
  secondPlayer: {
    contact: '+79000000002',
    name: 'Дама Пик',
    description: 'Player at a live table',
  },
  newcomer: {
    contact: '+79000000003',
    name: 'Белая Пешка',
    description: 'Player in the game of 8, with no wins',
  },
  firstAdmin: {
    contact: 'admin@finalka.test',
    name: 'Марат Галеев',
    description: 'Admin of «Пятая улица», with live games of 8 and 4',
  },
  secondAdmin: {
    contact: 'admin2@finalka.test',
    name: 'Ольга Ветрова',
    description: 'Admin of «Баттон», with a running clock and tables',
  },
  moderator: {
    contact: MODERATOR_CONTACT,
    name: 'Вера Соколова',
    description: 'Moderator, with requests and reports',
  },
} satisfies Record<string, TestLogin>;
