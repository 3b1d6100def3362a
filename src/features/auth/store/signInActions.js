import { i18n } from '../../../i18n';
import * as authApi from '../../../services/api/auth';
import { getServices } from '../../../services/registry';
import { useSessionStore } from '../../../store/sessionStore';
import { useOnboardingStore } from '../../onboarding/store/useOnboardingStore';

export async function requestEmailCode(email) {
  await authApi.requestEmailCode({ email, language: i18n.language });
}

export async function signInWithEmail({ email, code }) {
  const session = await authApi.verifyEmailCode({
    email,
    code,
    language: i18n.language,
  });
  useSessionStore.getState().signIn(session);
}

/** `credential` is null when she closed the provider's dialog. */
async function signInWithCredential(credential, verifyToken) {
  if (!credential) {
    return;
  }
  const session = await verifyToken({ ...credential, language: i18n.language });
  if (credential.firstName && !session.user.firstName) {
    const { updateDraft } = useOnboardingStore.getState();
    updateDraft({ firstName: credential.firstName });
  }
  useSessionStore.getState().signIn(session);
}

export async function signInWithApple() {
  const credential = await getServices().identity.signInWithApple();
  await signInWithCredential(credential, authApi.verifyAppleToken);
}

export async function signInWithGoogle() {
  const credential = await getServices().identity.signInWithGoogle();
  await signInWithCredential(credential, authApi.verifyGoogleToken);
}
