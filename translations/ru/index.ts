import common from './common.json';
import kit from './kit.json';
import device from './device.json';
import auth from './auth.json';
import profile from './profile.json';
import tournaments from './tournaments.json';
import manage from './manage.json';
import floor from './floor.json';
import live from './live.json';
import analytics from './analytics.json';
import rating from './rating.json';
import results from './results.json';
import players from './players.json';
import clubs from './clubs.json';
import reviews from './reviews.json';
import chat from './chat.json';
import moderation from './moderation.json';
import alerts from './alerts.json';

export default {
  common,
  kit,
  device,
  auth,
  profile,
  tournaments,
  manage,
  floor,
  live,
  analytics,
  rating,
  results,
  players,
  clubs,
  reviews,
  chat,
  moderation,
  alerts,
};
