import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice, type MicrophonePermission } from '@/shared/device';

const QUERY_KEY = ['microphone-permission'];

/** Reads the permission again whenever the app returns to the foreground, as from Settings. */
export function useMicrophonePermission(): {
  permission: MicrophonePermission;
  requestPermission: () => Promise<MicrophonePermission>;
} {
  const { microphone } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission = 'undetermined' } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: microphone.getPermission,
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<MicrophonePermission> {
    const answer = await microphone.requestPermission();
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer;
  }

  return { permission, requestPermission };
}
