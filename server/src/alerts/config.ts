import * as z from 'zod';

const capSchema = z.coerce.number().int().min(0).max(1_000_000);

export const alertConfigShape = {
  ALERT_SMS_PER_PLAYER_PER_DAY: capSchema.default(5),
  ALERT_SMS_PER_CLUB_PER_DAY: capSchema.default(500),
};
