const SHORTCUTS_DISABLED_KEY = 'posy.console.shortcutsDisabled';
const TEXT_INPUT_SELECTOR =
  'textarea, select, input:not([type="radio"], [type="checkbox"])';

const shortcutsToggle = document.getElementById('shortcuts-enabled');

function openDialog(event) {
  const opener = event.target.closest('[data-dialog]');
  if (opener) {
    document.getElementById(opener.dataset.dialog).showModal();
  }
}

function closeDialog(event) {
  event.target.closest('[data-close-dialog]')?.closest('dialog').close();
}

/** An open dialog owns the keyboard; closed dialogs never match. */
function findShortcutTarget(key) {
  const activeDialog = document.querySelector('dialog[open]');
  return [...document.querySelectorAll('[data-shortcut]')].find(
    element =>
      element.dataset.shortcut === key &&
      element.closest('dialog') === activeDialog,
  );
}

function runShortcut(event) {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isTyping = event.target.matches(TEXT_INPUT_SELECTOR);
  // Ignoring key repeat prevents a held key from deciding the next item too.
  if (!shortcutsToggle.checked || hasModifier || isTyping || event.repeat) {
    return;
  }
  const target = findShortcutTarget(event.key.toLowerCase());
  if (target) {
    event.preventDefault();
    target.focus();
    target.click();
  }
}

function saveShortcutsPreference() {
  localStorage.setItem(SHORTCUTS_DISABLED_KEY, !shortcutsToggle.checked);
}

shortcutsToggle.checked =
  localStorage.getItem(SHORTCUTS_DISABLED_KEY) !== 'true';
shortcutsToggle.addEventListener('change', saveShortcutsPreference);
document.addEventListener('click', openDialog);
document.addEventListener('click', closeDialog);
document.addEventListener('keydown', runShortcut);
