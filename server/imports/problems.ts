import { IMPORT_PROBLEMS, type ImportProblem, type ImportProblemCode } from '@contract/models/imports';

const MAX_QUOTED_LENGTH = 60;

export type ParsedFile<Row> = {
  /** Rows without a problem, in file order. */
  rows: Row[];
  problems: ImportProblem[];
  /** Each field's header as written in the file. */
  headers: Partial<Record<keyof Row, string>>;
};

export function createProblem(code: ImportProblemCode, line: number, column?: string, value?: string): ImportProblem {
  const quotedValue = value?.slice(0, MAX_QUOTED_LENGTH) || null;
  const quotedColumn = column?.slice(0, MAX_QUOTED_LENGTH) ?? null;
  const subject = [quotedColumn, quotedValue && `"${quotedValue}"`].filter(Boolean).join(' ');
  const message = subject ? `${subject}: ${IMPORT_PROBLEMS[code]}` : IMPORT_PROBLEMS[code];
  return { code, line, column: quotedColumn, value: quotedValue, message };
}

export function createFailedFile(problems: ImportProblem[]): ParsedFile<never> {
  return { rows: [], problems, headers: {} };
}

/** The file cannot be read any further. */
export class FileError extends Error {
  readonly problems: ImportProblem[];

  constructor(...problems: ImportProblem[]) {
    super(problems[0]?.message);
    this.problems = problems;
  }
}

/** What a cell parser returns in place of a value. */
export class CellProblem {
  readonly code: ImportProblemCode;
  /** The offending part, if it is not the whole cell. */
  readonly value: string | undefined;

  constructor(code: ImportProblemCode, value?: string) {
    this.code = code;
    this.value = value;
  }
}
