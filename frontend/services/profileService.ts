// The profiles' routes.
import type { NewProfile, Profile, ProfileChange } from '@pupitre/core';
import type { AxiosInstance } from 'axios';
import { body } from './api';

export const profileService = (api: AxiosInstance) => ({
  list: () => api.get<Profile[]>('/profiles').then(body),
  create: (profile: NewProfile) => api.post<Profile>('/profiles', profile).then(body),
  update: (id: string, change: ProfileChange) => api.patch<Profile>(`/profiles/${id}`, change).then(body),
  remove: async (id: string): Promise<void> => void (await api.delete(`/profiles/${id}`)),
});
