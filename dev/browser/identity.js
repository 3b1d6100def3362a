import { DeviceError } from '../../src/services/DeviceError';
import { createElement } from './createElement';

/** Resolves the email address that was entered, or null when the dialog is cancelled. */
function chooseAccount({ providerName, defaultEmail }) {
  const title = `Sign in with ${providerName}`;
  const input = createElement('input', {
    type: 'email',
    required: true,
    value: defaultEmail,
  });
  const dialog = createElement('dialog', {
    className: 'system-ui system-dialog',
    ariaLabel: title,
  });
  dialog.append(
    createElement('form', { method: 'dialog' }, [
      createElement('h2', {}, [title]),
      createElement('p', {}, [
        'The development provider signs a token for any address.',
      ]),
      createElement('label', {}, ['Account email', input]),
      createElement(
        'button',
        { className: 'system-primary', value: 'continue' },
        ['Continue'],
      ),
      createElement('button', { value: 'cancel', formNoValidate: true }, [
        'Cancel',
      ]),
    ]),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'continue' ? input.value : null);
    });
  });
}

async function fetchIdentityToken(url, claims) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(claims),
  });
  if (!response.ok) {
    throw new DeviceError(
      'failed',
      `POST ${url} returned status=${response.status}`,
    );
  }
  const { identityToken } = await response.json();
  return identityToken;
}

export function createBrowserIdentity({ apiUrl }) {
  return {
    isAppleAvailable: true,
    isGoogleAvailable: true,
    async signInWithApple() {
      const email = await chooseAccount({
        providerName: 'Apple',
        defaultEmail: 'ada@icloud.com',
      });
      if (!email) {
        return null;
      }
      const nonce = crypto.randomUUID();
      const identityToken = await fetchIdentityToken(
        `${apiUrl}/dev/identity/apple`,
        {
          email,
          nonce,
        },
      );
      return { identityToken, nonce, firstName: null };
    },
    async signInWithGoogle() {
      const email = await chooseAccount({
        providerName: 'Google',
        defaultEmail: 'ada@gmail.com',
      });
      if (!email) {
        return null;
      }
      const identityToken = await fetchIdentityToken(
        `${apiUrl}/dev/identity/google`,
        { email },
      );
      return { identityToken, firstName: null };
    },
  };
}
