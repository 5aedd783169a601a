import { useEffect } from 'react';

import { type AppDependencies, useDependencies } from '@/lib/dependencies';

import { classifyError } from '../services/diskSpace';
import { extractBackup } from '../services/extractBackup';
import { restoreBackup } from '../services/restoreBackup';
import { deleteTemporaryDirectory } from '../services/temporaryFiles';
import type {
  ExtractedBackup,
  Progress,
  ProgressListener,
  RestoreMode,
  RestoreResult,
} from '../types';
import { useBackupOperation } from './useBackupOperation';

interface RestoreRequest {
  backup: ExtractedBackup;
  mode: RestoreMode;
}

interface RestoreFlow {
  chooseFile: () => void;
  startRestore: (request: RestoreRequest) => void;
  progress: Progress | null;
  error: Error | null;
  backup: ExtractedBackup | null;
  result: RestoreResult | null;
}

export function useRestoreFlow(): RestoreFlow {
  const { fileSystem } = useDependencies();
  const extraction = useBackupOperation(pickAndExtractBackup);
  const restoration = useBackupOperation((dependencies, onProgress, request: RestoreRequest) =>
    restoreBackup(dependencies, request.backup, request.mode, onProgress),
  );

  // Deletes the extracted files when the user leaves without restoring them.
  const directoryUri = extraction.result?.directoryUri;
  useEffect(() => {
    if (directoryUri === undefined) return;
    return () => void deleteTemporaryDirectory(fileSystem, directoryUri);
  }, [directoryUri, fileSystem]);

  function chooseFile(): void {
    restoration.reset();
    extraction.startOperation();
  }

  return {
    chooseFile,
    startRestore: restoration.startOperation,
    progress: extraction.progress ?? restoration.progress,
    error: extraction.error ?? restoration.error,
    backup: extraction.result,
    result: restoration.result,
  };
}

/** Returns null when the picker is cancelled. */
async function pickAndExtractBackup(
  dependencies: AppDependencies,
  onProgress: ProgressListener,
): Promise<ExtractedBackup | null> {
  // The picker copies the file before it resolves, which takes time and can fill the disk.
  onProgress({ step: 'openingArchive', fraction: null });
  const pickedUri = await dependencies.documentPicker.pickDocument().catch(async (error) => {
    throw await classifyError(dependencies.fileSystem, error);
  });
  return pickedUri === null ? null : extractBackup(dependencies, pickedUri, onProgress);
}
