import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '#shared/components';

/** Button props that show progress while `action` runs, and a toast if it fails. */
export function useAction(action: () => Promise<unknown>): {
  isLoading: boolean;
  onPress: () => void;
} {
  const { mutate, isPending } = useMutation({ mutationFn: action, onError: showErrorToast });
  return { isLoading: isPending, onPress: () => mutate() };
}
