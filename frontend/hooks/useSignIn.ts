// Opens the server's sign-in page, and trades the code that it returns for a session (PKCE).
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CLIENT_ID } from '../services/authService';
import type { Device } from '../services/device';
import { useDeviceRoot } from './useDevice';

type Mode = 'signIn' | 'create';
type SignInFailure = 'offline' | 'failed' | null;

async function authorize(device: Device, mode: Mode, language: string): Promise<SignInFailure> {
  const redirectUri = makeRedirectUri({ scheme: 'pupitre', path: 'connexion' });
  const request = new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    extraParams: { ui_locales: language, ...(mode === 'create' && { prompt: 'create' }) },
  });
  // The page keeps no cookie worth sharing, so iOS need not ask the user's leave to open it.
  const result = await request.promptAsync(
    { authorizationEndpoint: device.authorizeUrl },
    { preferEphemeralSession: true },
  );
  if (result.type !== 'success') return result.type === 'error' ? 'failed' : null;
  const outcome = await device.signIn({
    code: result.params.code ?? '',
    codeVerifier: request.codeVerifier ?? '',
    redirectUri,
  });
  if (outcome.ok) return null;
  return outcome.reason === 'offline' || outcome.reason === 'timeout' ? 'offline' : 'failed';
}

export function useSignIn() {
  const device = useDeviceRoot();
  const { i18n } = useTranslation();
  const [state, setState] = useState<{ busy: boolean; failure: SignInFailure }>({
    busy: false,
    failure: null,
  });

  function signIn(mode: Mode): void {
    if (state.busy) return;
    setState({ busy: true, failure: null });
    authorize(device, mode, i18n.language).then(
      (failure) => setState({ busy: false, failure }),
      () => setState({ busy: false, failure: 'failed' }),
    );
  }

  return { ...state, signIn };
}
