import { useLayoutEffect, useRef } from 'react';

// Equal to --wheel-row-height in systemUi.css.
const ROW_HEIGHT = 40;

export function PickerWheel({ label, options, value, onChange }) {
  const listRef = useRef(null);
  const selectedIndex = options.findIndex(option => option.value === value);

  useLayoutEffect(() => {
    listRef.current.scrollTop = selectedIndex * ROW_HEIGHT;
  }, [selectedIndex]);

  function handleScrollEnd() {
    const option = options[Math.round(listRef.current.scrollTop / ROW_HEIGHT)];
    if (option && option.value !== value) {
      onChange(option.value);
    }
  }

  return (
    <div
      ref={listRef}
      className="picker-wheel"
      role="listbox"
      aria-label={label}
      tabIndex={0}
      // eslint-disable-next-line react/no-unknown-property -- React 19 supports this event.
      onScrollEnd={handleScrollEnd}
    >
      {options.map(option => (
        <div
          key={option.value}
          role="option"
          aria-selected={option.value === value}
          data-value={option.value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </div>
      ))}
    </div>
  );
}
