import type {Page} from '@finalka/domain/common/schemas';
import {BUILT_IN_PRESETS} from '@finalka/domain/live/presets';
import {
  presetCodeSchema,
  type Preset,
  type PresetCode,
  type Structure,
} from '@finalka/domain/live/schemas';
import type {Queryable} from '../database/connect';
import type {Actor} from '../http/access';

export async function listPresets(
  sql: Queryable,
  {clubId}: Actor,
): Promise<Page<Preset>> {
  const clubPresets = await sql<Preset[]>`
    select code, structure, true as is_customized from clock_presets where club_id = ${clubId}`;
  const items = presetCodeSchema.options.map(
    code =>
      clubPresets.find(preset => preset.code === code) ?? {
        code,
        structure: BUILT_IN_PRESETS[code],
        isCustomized: false,
      },
  );
  return {items, nextCursor: null};
}

export async function savePreset(
  sql: Queryable,
  {clubId}: Actor,
  code: PresetCode,
  structure: Structure,
): Promise<void> {
  await sql`
    insert into clock_presets (club_id, code, structure) values (${clubId}, ${code}, ${sql.json(structure)})
    on conflict (club_id, code) do update set structure = excluded.structure`;
}

export async function resetPreset(
  sql: Queryable,
  {clubId}: Actor,
  code: PresetCode,
): Promise<void> {
  await sql`delete from clock_presets where club_id = ${clubId} and code = ${code}`;
}
