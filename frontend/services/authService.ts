// The calls that begin and end a sign-in.
import type { Account } from '@pupitre/core';
import type { AxiosInstance } from 'axios';
import { body } from './api';

export const CLIENT_ID = 'pupitre';

export interface Grant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

const FORM = { headers: { 'Content-Type': 'application/x-www-form-urlencoded' } };

export const authService = (api: AxiosInstance) => ({
  async exchange({ code, codeVerifier, redirectUri }: Grant): Promise<string> {
    const form = {
      grant_type: 'authorization_code',
      client_id: CLIENT_ID,
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    };
    return body(await api.post<{ access_token: string }>('/auth/token', form, FORM)).access_token;
  },
  owner: (token: string) =>
    api.get<Account>('/me', { headers: { Authorization: `Bearer ${token}` } }).then(body),
  revoke: (token: string) => api.post('/auth/revoke', { token, client_id: CLIENT_ID }, FORM),
});
