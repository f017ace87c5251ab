import { useMutation, type UseMutationResult } from '@tanstack/react-query';

type Operation = () => Promise<unknown>;

/** Runs an operation of the sync service, and holds its pending state and its error. */
export function useSyncOperation(
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, Operation> {
  return useMutation({
    mutationFn: (operation: Operation) => operation(),
    onSuccess,
  });
}
