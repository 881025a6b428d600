import type {ErrorTable} from '../api/definitions';

export const clubErrors = {
  too_many_club_requests: {
    status: 409,
    en: 'You can have at most {max} requests under review. Wait for a decision or withdraw one',
    ru: 'На проверке может быть не больше {max} ваших заявок. Дождитесь решения или отзовите одну из них',
  },
  club_request_not_found: {
    status: 404,
    en: 'Request not found',
    ru: 'Заявка не найдена',
  },
  club_already_approved: {
    status: 409,
    en: 'The club is already approved',
    ru: 'Клуб уже одобрен',
  },
  club_status_conflict: {
    status: 409,
    en: "The club's current status does not allow this",
    ru: 'При нынешнем статусе клуба это сделать нельзя',
  },
  club_not_verified: {
    status: 409,
    en: 'Approve or restore the club before assigning an admin',
    ru: 'Чтобы назначить администратора, сначала одобрите или восстановите клуб',
  },
  club_suspended: {
    status: 403,
    en: 'The club is suspended. A tournament that has started can only be played out or cancelled',
    ru: 'Работа клуба приостановлена. Начатый турнир можно только доиграть или отменить',
  },
  admin_of_another_club: {
    status: 409,
    en: 'This player is already an admin of another club: {clubName}',
    ru: 'Этот игрок уже администратор другого клуба: {clubName}',
  },
  user_id_malformed: {
    status: 400,
    en: "Paste the whole ID from the player's profile",
    ru: 'Вставьте ID из профиля игрока целиком',
  },
  coordinates_malformed: {
    status: 400,
    en: 'Enter a latitude and a longitude, such as 55.79, 49.11',
    ru: 'Нужны широта и долгота, например 55,79 49,11',
  },
} satisfies ErrorTable;
