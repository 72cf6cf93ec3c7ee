import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  deleteAvatarRoute,
  getAccountRoute,
  updateProfileRoute,
  uploadAvatarRoute,
  type Profile,
  type ProfileFields,
} from '@tracker/core/account';
import { MINUTE_MS } from '@tracker/core/common';
import type { ApiClient } from '../../platform/api-client.ts';
import { useApi } from '../../platform/api-context.ts';
import type { Photo } from '../../platform/photo-picker.ts';
import { getDeviceTimeZone } from './device-locale.ts';
import { setProfile } from './session/session-store.ts';

const PROFILE_QUERY_KEY = ['account', 'profile'];
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

async function refreshProfile(api: ApiClient, signal: AbortSignal): Promise<Profile | null> {
  const { profile } = await api.callRoute(getAccountRoute, {}, { signal });
  if (!profile) return null;
  setProfile(profile);

  const timeZone = getDeviceTimeZone();
  if (!timeZone || timeZone === profile.time_zone) return profile;
  const body = { time_zone: timeZone };
  const updatedProfile = await api.callRoute(updateProfileRoute, { body }, { signal });
  setProfile(updatedProfile);
  return updatedProfile;
}

/** Keeps the saved profile current, and its time zone equal to the device's. */
export function useProfileRefresh(): void {
  const api = useApi();
  useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: ({ signal }) => refreshProfile(api, signal) });
}

/** A write that needs a connection, and whose reply becomes the saved profile. */
export function useProfileMutation<Input>(
  writeProfile: (api: ApiClient, input: Input) => Promise<Profile>,
): UseMutationResult<Profile, Error, Input> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so an earlier reply never replaces a later one.
    scope: { id: 'profile' },
    mutationFn: (input) => writeProfile(api, input),
    async onSuccess(profile) {
      // A refresh in flight can hold the profile from before this write.
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      setProfile(profile);
    },
  });
}

/** Sends only the given fields, so edits that other devices made to the rest survive. */
export function useUpdateProfile(): UseMutationResult<Profile, Error, Partial<ProfileFields>> {
  return useProfileMutation((api, body) => api.callRoute(updateProfileRoute, { body }));
}

/** A null `photo` removes the avatar. */
export function saveAvatar(api: ApiClient, photo: Photo | null): Promise<Profile> {
  if (!photo) return api.callRoute(deleteAvatarRoute, {});
  const body = { image_base64: photo.base64 };
  return api.callRoute(uploadAvatarRoute, { body }, { timeoutMs: UPLOAD_TIMEOUT_MS });
}
