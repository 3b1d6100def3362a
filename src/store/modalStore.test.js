import { renderHook } from '@testing-library/react-native';

import { useModalLock, useRegisterModal } from './modalStore';

test('grants the lock at once when no modal is on screen', () => {
  const overlay = renderHook(useModalLock, { initialProps: true });

  expect(overlay.result.current).toBe(true);
});

test('grants the lock only after the open modal has closed', () => {
  const sheet = renderHook(useRegisterModal, { initialProps: true });
  const overlay = renderHook(useModalLock, { initialProps: true });
  expect(overlay.result.current).toBe(false);

  sheet.rerender(false);

  expect(overlay.result.current).toBe(true);
});

test('grants the lock to one of two waiting overlays', () => {
  const sheet = renderHook(useRegisterModal, { initialProps: true });
  const overlays = [1, 2].map(() =>
    renderHook(useModalLock, { initialProps: true }),
  );

  sheet.unmount();

  expect(overlays.map(overlay => overlay.result.current)).toEqual([
    true,
    false,
  ]);
});
