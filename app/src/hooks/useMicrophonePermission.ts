import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useRuntime } from './useRuntime';

const QUERY_KEY = ['microphonePermission'];

/** Read again whenever the app returns to the foreground, such as from the system settings. */
export function useMicrophonePermission() {
  const { recorder } = useRuntime().services;
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: recorder.getPermission });
  const { mutate: requestPermission } = useMutation({
    mutationFn: recorder.requestPermission,
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
  });
  return { permission, requestPermission };
}
