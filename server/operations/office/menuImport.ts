import type { Input, Output } from '@contract/endpoints';
import type { MenuImportRow } from '@contract/endpoints/imports';
import { dishInputSchema, type DishInput } from '@contract/endpoints/menus';
import type { MenuDay } from '@contract/models/menus';
import type { CalendarDate } from '@contract/rules/calendar';

import type { Actor, RequestExtras, Services } from '../../context';
import type { Database } from '../../db/database';
import { findMenuDay } from '../../db/repositories/menus';
import { logActivity } from '../activityLog';
import { saveMenuDay } from '../menus/menuEditing';

import { requireFile, requireNoProblems } from './importSupport';

type DaySummary = Output<'importMenus'>['days'][number];
type PlannedDay = DaySummary & { serviceOpen: boolean; options: DishInput[] };

/** An empty cell does not wipe allergens or a staff price that were entered by hand for the same dish. */
function mergeWithDraft(row: MenuImportRow, stored: MenuDay | undefined): DishInput {
  const previous = stored?.options.find((option) => option.name === row.name && option.description === row.description);
  return {
    ...row,
    id: previous?.id,
    allergens: row.allergens ?? previous?.allergens ?? null,
    staffPriceCents: row.staffPriceCents ?? previous?.staffPriceCents ?? null,
  };
}

function serializeDishes(dishes: DishInput[]): string {
  return JSON.stringify(dishes.map((dish) => dishInputSchema.parse(dish)));
}

function classifyChange(stored: MenuDay | undefined, options: DishInput[]): DaySummary['change'] {
  if (stored?.published) return 'published';
  if (!stored || stored.options.length === 0) return 'added';
  return serializeDishes(stored.options) === serializeDishes(options) ? 'unchanged' : 'replaced';
}

function planImport(db: Database, rows: MenuImportRow[]): PlannedDay[] {
  const rowsByDate = new Map<CalendarDate, MenuImportRow[]>();
  for (const row of rows) rowsByDate.set(row.date, [...(rowsByDate.get(row.date) ?? []), row]);

  const days = [...rowsByDate].map(([date, dayRows]) => {
    const stored = findMenuDay(db, date);
    const options = dayRows.map((row) => mergeWithDraft(row, stored));
    return { date, change: classifyChange(stored, options), serviceOpen: stored?.serviceOpen ?? true, options };
  });
  return days.sort((first, second) => first.date.localeCompare(second.date));
}

function summarizeDays(days: PlannedDay[]): DaySummary[] {
  return days.map(({ date, change }) => ({ date, change }));
}

export async function importMenus(
  services: Services,
  actor: Actor,
  { apply, numbering }: Input<'importMenus'>,
  extras: RequestExtras,
): Promise<Output<'importMenus'>> {
  const { rows, problems } = await services.parseImport('menus', requireFile(extras), numbering === 'eu');
  if (!apply) return { rows, problems, days: summarizeDays(planImport(services.db, rows)), applied: false };
  requireNoProblems(problems);

  return services.runWrite((tx) => {
    const days = planImport(tx.db, rows);
    const changedDays = days.filter((day) => day.change === 'added' || day.change === 'replaced');
    for (const day of changedDays) saveMenuDay(tx, actor, { ...day, published: false });
    if (changedDays.length > 0) logActivity(tx, actor, 'menusImported', null, { count: changedDays.length });
    return { rows, problems, days: summarizeDays(days), applied: true };
  });
}
