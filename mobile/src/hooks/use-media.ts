import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { UserResponse } from '@/api/schema';
import { showErrorToast } from '@/components/show-error-toast';
import type { LocalFile, RemoteFile } from '@/lib/media';
import { useApi } from '@/providers/AuthProvider';
import { useChatClient } from '@/providers/ChatProvider';
import { useServices } from '@/providers/services-context';

import type { Mutation } from './types';
import { useUserMutation } from './use-user';

/** A file on the server, or the URI of one that is not uploaded yet. */
export type MediaSource = RemoteFile | string;

/** Downloads a file while the component is mounted. The query's data is the local URI. */
export function useMediaUri(
  source: MediaSource,
  onProgress?: (fraction: number) => void,
): UseQueryResult<string> {
  const { files } = useServices();
  const { mediaClient } = useChatClient();
  const isLocal = typeof source === 'string';
  return useQuery({
    queryKey: ['media-uri', source],
    queryFn: ({ signal }) =>
      isLocal ? source : mediaClient.downloadMedia(source, { signal, onProgress }),
    initialData: () => (isLocal ? source : files.findCachedFile(source)),
    staleTime: Infinity,
    // The file can be evicted, so its URI is not kept beyond the component.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Downloads a file on demand, and reports a failure in a toast. */
export function useDownloadMedia(source: MediaSource): Mutation<string> {
  const { mediaClient } = useChatClient();
  return useMutation({
    mutationFn: async () =>
      typeof source === 'string' ? source : mediaClient.downloadMedia(source),
    onError: showErrorToast,
  });
}

export function useSetProfilePhoto(): Mutation<UserResponse, LocalFile> {
  const api = useApi();
  const { files } = useServices();
  const { mediaClient } = useChatClient();
  return useUserMutation(async (file) => {
    const media = await mediaClient.uploadMedia(file).finally(() => files.deleteFile(file.uri));
    return unwrapResponse(api.PUT('/me/photo', { body: { mediaId: media.id } }));
  });
}

export function useRemoveProfilePhoto(): Mutation<UserResponse> {
  const api = useApi();
  return useUserMutation(() => unwrapResponse(api.DELETE('/me/photo')));
}
