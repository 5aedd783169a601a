import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import type { AppDependencies } from '@/lib/dependencies';
import { useJournalMutation } from '@/lib/journalQueries';

import type { Progress, ProgressListener } from '../types';

interface BackupOperation<Variables, Result> {
  /** Does nothing while the operation is running. */
  startOperation: (variables: Variables, onSuccess?: (result: Result) => void) => void;
  reset: () => void;
  /** Null unless the operation is running. */
  progress: Progress | null;
  result: Result | null;
  error: Error | null;
}

/** A long mutation that reports progress, runs once at a time, and keeps its screen open. */
export function useBackupOperation<Result, Variables = void>(
  runOperation: (
    dependencies: AppDependencies,
    onProgress: ProgressListener,
    variables: Variables,
  ) => Promise<Result>,
): BackupOperation<Variables, Result> {
  const [progress, setProgress] = useState<Progress | null>(null);
  // A second tap can arrive before a render has removed the button.
  const isRunningRef = useRef(false);
  const { mutate, reset, isPending, data, error } = useJournalMutation(
    (dependencies, variables: Variables) => runOperation(dependencies, setProgress, variables),
  );

  usePreventRemove(isPending, () => {});

  function startOperation(variables: Variables, onSuccess?: (result: Result) => void): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(variables, {
      onSuccess: (result) => onSuccess?.(result),
      onSettled: () => {
        isRunningRef.current = false;
      },
    });
  }

  return {
    startOperation,
    reset,
    progress: isPending ? progress : null,
    result: data ?? null,
    error,
  };
}
