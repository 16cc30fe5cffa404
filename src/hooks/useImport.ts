import { useState } from 'react';

import type { ApiResult } from '@/api/client';
import type { PickedFile } from '@/services/files';
import type { RawInput } from '@contract/endpoints';

import { useApiMutation, type WriteState } from './useApiMutation';

type ImportName = 'importRoster' | 'importMenus';

export type ImportOptions = RawInput<'importRoster'> & RawInput<'importMenus'>;

export type ImportFlow<Name extends ImportName = ImportName> = WriteState & {
  file: PickedFile | undefined;
  /** The latest preview, or the applied import. */
  result: ApiResult<Name> | undefined;
  previewFile: (file: PickedFile) => void;
  /** Sends the current file again. */
  sendFile: (options: ImportOptions) => void;
};

export function useImport<Name extends ImportName>(name: Name): ImportFlow<Name> {
  const [file, setFile] = useState<PickedFile>();
  const [result, setResult] = useState<ApiResult<Name>>();
  const { submit, isPending, error } = useApiMutation(name, setResult);

  function previewFile(pickedFile: PickedFile): void {
    setFile(pickedFile);
    setResult(undefined);
    void submit({} as RawInput<Name>, pickedFile.content);
  }

  return {
    file,
    result,
    isPending,
    error,
    previewFile,
    sendFile: (options) => void submit(options as RawInput<Name>, file?.content),
  };
}
