/* Buttons, fields, cards and notices, shared by the console and the public pages. */

.card {
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  font-weight: 700;
  white-space: nowrap;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  filter: brightness(0.9);
}

.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger {
  color: var(--danger);
}

.button.quiet {
  border-color: transparent;
  color: var(--text-secondary);
}

.button.large {
  min-height: 56px;
  font-size: 1.0625rem;
}

.button.square {
  width: 48px;
  padding: 0;
  color: var(--primary-text);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field > label,
legend {
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 700;
}

.field :where(input:not([type='checkbox']), select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 16px;
  border: 1px solid var(--field-border);
  border-radius: var(--radius-control);
  background: var(--surface);
  resize: vertical;
}

.field :focus-visible {
  outline-offset: -1px;
}

.field select {
  padding-inline-end: 44px;
  background: var(--surface) url('../chevron-down.svg') no-repeat right 12px
    center;
  appearance: none;
}

.field input::-webkit-search-cancel-button {
  width: 24px;
  height: 24px;
  background: url('../close.svg');
  cursor: pointer;
  appearance: none;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}

.field input[autocomplete='one-time-code'] {
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: 0.4em;
}

.errorlist {
  padding: 0;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
  list-style: none;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-weight: 600;
  cursor: pointer;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--fill);
  font-size: 0.9375rem;
  font-weight: 600;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--fill);
  font-size: 0.8125rem;
  font-weight: 700;
  vertical-align: middle;
  white-space: nowrap;
}

:is(.notice, .badge).success {
  background: var(--success-tint);
  color: var(--success);
}

:is(.notice, .badge).warning {
  background: var(--warning-tint);
  color: var(--warning);
}

:is(.notice, .badge).error {
  background: var(--danger-tint);
  color: var(--danger);
}

:is(.notice, .badge).info {
  background: var(--info-tint);
  color: var(--info);
}

.art {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-control);
  background: var(--rose);
  color: var(--on-art);
  font-size: 1.125rem;
}

.art.large {
  width: 104px;
  height: 104px;
  border-radius: var(--radius-sheet);
  font-size: 2.25rem;
}

.art.peach {
  background: var(--peach);
}

.art.sky {
  background: var(--sky);
}

.art.sun {
  background: var(--sun);
}

.art.mint {
  background: var(--mint);
}

.art.lilac {
  background: var(--lilac);
}
