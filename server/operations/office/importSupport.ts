import type { Input } from '@contract/endpoints';
import type { ImportProblem } from '@contract/models/imports';
import { Refusal } from '@contract/refusals';

import type { Actor, FileResult, Reader, RequestExtras } from '../../context';
import { BYTE_ORDER_MARK, formatCsvRows } from '../../csv';
import { IMPORT_TEMPLATES } from '../../imports/templates';
import { requireFamilyMember } from '../access';

export function requireFile({ file }: RequestExtras): Buffer {
  if (!file)
    throw new Refusal('invalid_input', { issues: [{ path: 'file', message: 'a multipart file is required' }] });
  return file;
}

export function requireNoProblems(problems: ImportProblem[]): void {
  if (problems.length > 0) throw new Refusal('import_has_problems', { problems });
}

export function getImportTemplate({ db }: Reader, actor: Actor, { kind }: Input<'getImportTemplate'>): FileResult {
  const { language } = requireFamilyMember(db, actor);
  return { body: BYTE_ORDER_MARK + formatCsvRows(IMPORT_TEMPLATES[kind][language], language), fileName: `${kind}.csv` };
}
