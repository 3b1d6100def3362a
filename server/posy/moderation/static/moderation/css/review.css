/* Review pages: the item on one side, the decision on the other. */

.review {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 16px;
}

.review > :last-child {
  position: sticky;
  top: 16px;
}

.decision > .button,
.decision > form > .button {
  width: 100%;
  justify-content: start;
}

.decision > .caption {
  margin-bottom: 8px;
}

.decision .button kbd {
  margin-inline-start: auto;
}

.documents {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  gap: 16px;
}

.document-image {
  width: 100%;
  height: 320px;
  border-radius: var(--radius-control);
  background: var(--fill);
  object-fit: contain;
}

.document-image.tall {
  height: 460px;
}

figcaption {
  margin-bottom: 8px;
  font-weight: 800;
}

figure a,
.photo-grid img {
  display: block;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(112px, 30%), 1fr));
  gap: 12px;
}

.photo-grid.compact {
  grid-template-columns: repeat(auto-fill, 72px);
  gap: 8px;
}

.photo-grid img {
  width: 100%;
  aspect-ratio: 3 / 4;
  border-radius: var(--radius-control);
  background: var(--fill);
  object-fit: cover;
}

.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 16px;
  font-size: 0.9375rem;
}

.facts dt {
  color: var(--text-secondary);
}

.facts dd {
  font-weight: 700;
  text-align: end;
}

blockquote {
  padding-inline-start: 16px;
  border-inline-start: 3px solid var(--primary);
  font-size: 1.0625rem;
}

.evidence {
  padding: 16px;
  border-radius: var(--radius-control);
  background: var(--background);
}

.message {
  align-self: start;
  max-width: max(80%, 14rem);
  padding: 8px 14px;
  border: 1px solid var(--divider);
  border-radius: 18px 18px 18px 6px;
  background: var(--surface);
}

.message.other-sender {
  align-self: end;
  border-radius: 18px 18px 6px;
}

.message.selected {
  border: 2px solid var(--primary);
  background: var(--primary-tint);
}

.message img {
  display: block;
  max-width: 220px;
  margin-block: 4px;
  border-radius: var(--radius-small);
}

.message audio {
  max-width: 100%;
}

.history {
  padding: 0;
  list-style: none;
}

.history li + li {
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.options {
  display: grid;
  gap: 6px;
  margin-top: 6px;
}

.options.inline {
  grid-auto-flow: column;
}

.options.two-columns {
  grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr));
}

.options.wrapping {
  display: flex;
  flex-wrap: wrap;
}

.option {
  padding-inline: 12px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-small);
  white-space: nowrap;
}

.option:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.option:has(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: 1px;
}

.option :focus-visible {
  outline: none;
}

.option img {
  width: 36px;
  height: 48px;
  margin-block: 4px;
  border-radius: 8px;
  object-fit: cover;
}

.option.full-width {
  width: 100%;
}

.truncated {
  overflow: hidden;
  font-weight: 400;
  text-overflow: ellipsis;
}

@media (max-width: 1100px) {
  .review,
  .documents {
    grid-template-columns: minmax(0, 1fr);
  }
}
