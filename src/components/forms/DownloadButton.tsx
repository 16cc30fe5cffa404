import type { ReactNode } from 'react';

import { useApiMutation } from '@/hooks/useApiMutation';
import { saveFile, type DownloadedFile } from '@/services/files';
import type { RawInput } from '@contract/endpoints';

import { SubmitButton } from './WriteControls';

type DownloadName = 'exportLedger' | 'exportPersonalData' | 'getImportTemplate';

export function DownloadButton<Name extends DownloadName>({
  label,
  endpoint,
  input,
}: {
  label: string;
  endpoint: Name;
  input: RawInput<Name>;
}): ReactNode {
  const download = useApiMutation(endpoint, (file) => saveFile(file as DownloadedFile));
  return (
    <SubmitButton
      write={download}
      variant="quiet"
      icon="download-outline"
      label={label}
      onPress={() => download.submit(input)}
    />
  );
}
