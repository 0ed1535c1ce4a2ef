import { QueryClient, useMutation, type UseMutationOptions } from '@tanstack/react-query';

/** The app's query client belongs to a signed-in user, so sign-in has its own. */
const queryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

export function useSignInMutation<Variables = void>(
  options: UseMutationOptions<void, Error, Variables>,
) {
  return useMutation(options, queryClient);
}
