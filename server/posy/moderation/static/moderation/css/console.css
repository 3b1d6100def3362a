/* The console's frame: sidebar, page header, tables and dialogs. */

body {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  border-inline-end: 1px solid var(--divider);
  background: var(--surface);
}

.sidebar-content {
  position: sticky;
  top: 0;
  height: 100vh;
  padding: 24px 16px 16px;
  overflow-y: auto;
}

.sidebar .brand {
  padding-inline: 8px;
}

.sidebar .brand .badge {
  color: var(--text-secondary);
}

.sidebar h2,
th {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.sidebar h2 {
  padding: 16px 12px 4px;
}

.sidebar-link {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius-small);
  background: none;
  color: var(--text);
  font-weight: 600;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}

.sidebar-link:hover {
  background: var(--fill);
}

.sidebar-link[aria-current] {
  background: var(--primary-tint);
  color: var(--primary-text);
  font-weight: 800;
}

.sidebar-link .badge {
  background: var(--primary);
  color: var(--on-primary);
}

.sidebar-account {
  padding: 12px 0 0 12px;
  border-top: 1px solid var(--divider);
}

main {
  width: min(100%, 1320px);
  margin-inline: auto;
  padding: 28px 32px 40px;
}

.page-header {
  gap: 16px;
  margin-bottom: 8px;
}

kbd {
  display: inline-block;
  min-width: 24px;
  padding: 1px 4px;
  border: 1px solid color-mix(in srgb, currentcolor 35%, transparent);
  border-radius: 7px;
  font: inherit;
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--fill);
  color: var(--text-secondary);
  object-fit: cover;
}

.queue-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 16px;
}

.queue-card {
  padding: 20px;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}

.queue-card:hover {
  box-shadow: var(--shadow);
}

.figure {
  font-size: 2.5rem;
  font-weight: 800;
  line-height: 1.1;
}

.table-card {
  padding: 0;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: break-word;
}

th,
td {
  padding: 12px 24px;
  text-align: start;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--divider);
}

tr:has(.row-link):hover {
  background: var(--background);
}

.row-link {
  color: inherit;
  text-decoration: none;
}

.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.member-cell {
  width: 30%;
  min-width: 15rem;
}

.compact-cell {
  width: 1%;
  white-space: nowrap;
}

.empty-state {
  align-items: center;
  padding: 72px 24px;
  text-align: center;
}

.empty-state h2 {
  font-size: 1.5rem;
}

.empty-state p {
  max-width: 28rem;
  margin-top: -8px;
}

.section-header {
  margin-top: 16px;
}

.inline-form {
  align-items: end;
  max-width: 40rem;
}

.form-card {
  max-width: 44rem;
}

.field-row,
.dialog-buttons {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
  gap: 16px;
}

.dialog-buttons {
  margin-top: 8px;
}

.term {
  gap: 0;
  padding-inline-start: 16px;
  border-radius: 999px;
  background: var(--fill);
  font-weight: 600;
}

.term .button {
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 50%;
  background: none;
}

dialog {
  width: min(30rem, 100% - 32px);
  margin: auto;
  padding: 32px;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--surface);
  box-shadow: var(--shadow);
  color: inherit;
}

dialog.wide {
  width: min(38rem, 100% - 32px);
}

dialog::backdrop {
  background: var(--backdrop);
}

dialog h2 {
  font-size: 1.5rem;
}

@media (max-width: 860px) {
  body {
    display: block;
  }

  .sidebar {
    border-inline-end: 0;
    border-bottom: 1px solid var(--divider);
  }

  .sidebar-content.stack {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 8px;
    height: auto;
    padding: 12px 16px;
  }

  .sidebar nav {
    display: flex;
    grid-area: 2 / 1 / auto / -1;
    margin-inline: -16px;
    padding-inline: 12px;
    overflow-x: auto;
  }

  .sidebar nav h2,
  .sidebar-content > :is(.grow, button),
  .sidebar-account .grow,
  kbd {
    display: none;
  }

  .sidebar-link {
    flex: none;
    width: auto;
  }

  .sidebar-account {
    padding: 0;
    border: 0;
  }

  main {
    padding: 16px;
  }

  .page-header > .grow {
    flex-basis: 13rem;
  }

  /* A title between two buttons takes its own row. */
  .page-header:has(> .square) {
    justify-content: space-between;
  }

  .page-header > .square + .grow:not(:last-child) {
    flex-basis: 100%;
    order: 1;
  }
}
