import { createElement } from './createElement';

const BANNER_DURATION_MS = 6000;

let visibleBanner = null;

/** Removes the banner if it shows `id`, or whichever banner shows when `id` is omitted. */
export function hideBanner(id) {
  if (id === undefined || visibleBanner?.id === id) {
    visibleBanner?.element.remove();
    visibleBanner = null;
  }
}

/** Shows a system-style banner. `onPress` receives an action's id, or null for the banner itself. */
export function showBanner({
  id,
  source = 'Posy',
  title,
  body,
  actions = [],
  onPress,
}) {
  function createPressHandler(actionId) {
    return event => {
      event.stopPropagation();
      hideBanner();
      onPress?.(actionId);
    };
  }

  const actionButtons = actions.map(action =>
    createElement('button', { onclick: createPressHandler(action.id) }, [
      action.title,
    ]),
  );
  const element = createElement(
    'div',
    {
      className: 'system-ui system-banner',
      role: 'alert',
      ariaLabel: title,
      onclick: createPressHandler(null),
    },
    [
      createElement('small', {}, [source]),
      createElement('strong', { dir: 'auto' }, [title]),
      createElement('p', { dir: 'auto' }, [body ?? '']),
      createElement(
        'div',
        { className: 'system-banner-actions' },
        actionButtons,
      ),
    ],
  );

  hideBanner();
  visibleBanner = { id, element };
  document.body.append(element);
  setTimeout(() => element.remove(), BANNER_DURATION_MS);
}
