/** The test logins, inbox and phone options beside the app. */
const POLL_INTERVAL_MS = 2000;
const INBOX_MESSAGE_COUNT = 3;
const PHONE_CLASS_NAMES = ['keyboard-open', 'large-text'];

const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ??
  `http://${location.hostname}:8000`;
const getElement = id => document.getElementById(id);
const phone = getElement('phone');

async function fetchJson(path, body) {
  const response = await fetch(
    `${apiUrl}${path}`,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${path} returned status=${response.status}`);
  }
  return response.json();
}

function showError(error) {
  getElement('status').textContent =
    `No answer from ${apiUrl}: ${error.message}`;
}

function createCard(tagName, title, text) {
  const card = Object.assign(document.createElement(tagName), {
    className: 'card',
  });
  card.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('span'), { textContent: text }),
  );
  return card;
}

function launchApp(options) {
  phone.src = `/app.html?${new URLSearchParams({ apiUrl, ...options })}`;
}

async function signIn(email) {
  const { token } = await fetchJson('/dev/sessions', { email });
  launchApp({ token });
}

async function renderLogins() {
  const logins = await fetchJson('/dev/logins');
  const buttons = logins.map(({ firstName, label, email }) => {
    const button = createCard('button', firstName, label);
    button.onclick = () => signIn(email).catch(showError);
    return button;
  });
  const signOutButton = createCard(
    'button',
    'New member',
    'Start at the welcome screen',
  );
  signOutButton.onclick = () => launchApp({ signOut: true });
  getElement('logins').replaceChildren(...buttons, signOutButton);
}

// Replacing unchanged text would clear a selection that is about to be copied.
function replaceIfChanged(container, nodes) {
  if (container.textContent !== nodes.map(node => node.textContent).join('')) {
    container.replaceChildren(...nodes);
  }
}

async function refreshPanel() {
  if (!getElement('logins').hasChildNodes()) {
    await renderLogins();
  }
  const messages = await fetchJson('/dev/inbox');
  const cards = messages
    .slice(0, INBOX_MESSAGE_COUNT)
    .map(({ to, subject, body }) =>
      createCard('article', subject, `To ${to}\n${body}`),
    );
  replaceIfChanged(
    getElement('inbox'),
    cards.length > 0
      ? cards
      : [createCard('p', 'No email yet', 'Sign-in codes arrive here.')],
  );
  const { email, password, code } = await fetchJson('/dev/moderator');
  replaceIfChanged(getElement('moderator'), [
    new Text(`Email: ${email}\nPassword: ${password}\nCode: ${code}`),
  ]);
  getElement('status').textContent = '';
}

async function pollServer() {
  await refreshPanel().catch(showError);
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

function applyPhoneOptions() {
  for (const className of PHONE_CLASS_NAMES) {
    phone.contentDocument.documentElement.classList.toggle(
      className,
      getElement(className).checked,
    );
  }
}

getElement('console-link').href = `${apiUrl}/console/`;
phone.addEventListener('load', applyPhoneOptions);
document.addEventListener('change', applyPhoneOptions);
launchApp();
pollServer();
