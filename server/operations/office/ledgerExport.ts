import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Input } from '@contract/endpoints';
import type { DateRange } from '@contract/rules/calendar';
import { getInstantRange, getSchoolDate, getSchoolTime } from '@contract/rules/schoolTime';
import type { Language } from '@contract/vocabulary';

import type { Actor, FileResult, Services } from '../../context';
import { BYTE_ORDER_MARK, formatCsvRows, type CsvRow } from '../../csv';
import type { Database } from '../../db/database';
import { getLedgerSnapshot, listExportRows, type LedgerExportRow } from '../../db/repositories/reports';
import { requireFamilyMember } from '../access';

const ROWS_PER_CHUNK = 250;

const HEADERS: Record<Language, string> = {
  en: 'Date|Time|Last name|First name|Class|Student number|Kind|Amount|Shortfall|Reason|Reference|Author|Entry id',
  fr: "Date|Heure|Nom|Prénom|Classe|Numéro d'élève|Type|Montant|Manquant|Motif|Référence|Auteur|Identifiant",
  de: 'Datum|Uhrzeit|Nachname|Vorname|Klasse|Schülernummer|Art|Betrag|Fehlbetrag|Grund|Referenz|Erfasst von|Kennung',
};

function buildCsvRow(row: LedgerExportRow): CsvRow {
  return [
    getSchoolDate(row.createdAt),
    getSchoolTime(row.createdAt),
    row.lastName,
    row.firstName,
    row.className,
    row.studentNumber,
    row.kind,
    { cents: row.amountCents },
    row.shortfallCents > 0 ? { cents: row.shortfallCents } : null,
    row.reason,
    row.reference,
    row.authorName,
    row.id,
  ];
}

async function* streamLedger(db: Database, period: DateRange, language: Language): AsyncGenerator<string> {
  const { start, end } = getInstantRange(period);
  const limits = { end, lastSequence: getLedgerSnapshot(db).lastSequence, rowCount: ROWS_PER_CHUNK };
  yield BYTE_ORDER_MARK + formatCsvRows([HEADERS[language].split('|')], language);

  let previous: Pick<LedgerExportRow, 'createdAt' | 'sequence'> | undefined = { createdAt: start, sequence: 0 };
  while (previous) {
    const rows = listExportRows(db, previous, limits);
    yield formatCsvRows(rows.map(buildCsvRow), language);
    previous = rows.at(-1);
    await yieldToEventLoop();
  }
}

export async function exportLedger({ db }: Services, actor: Actor, period: Input<'exportLedger'>): Promise<FileResult> {
  const { language } = requireFamilyMember(db, actor);
  return { body: streamLedger(db, period, language), fileName: `ledger-${period.from}-${period.to}.csv` };
}
