:root {
  --accent: light-dark(#d12a45, #ff7d93);
  --card: light-dark(#ffffff, #2a212f);
  --secondary-text: light-dark(#5f5863, #b5aab9);
  color-scheme: light dark;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 48px;
  margin: 0;
  padding: 24px;
  background: light-dark(#f1edf1, #0c080e);
  color: light-dark(#1b1020, #f7f2f8);
  font:
    15px/1.4 system-ui,
    sans-serif;
}

#phone {
  width: 390px;
  height: 844px;
  border: 8px solid light-dark(#1b1020, #382e3d);
  border-radius: 48px;
  background: var(--card);
}

body:has(#small-phone:checked) #phone {
  width: 320px;
  height: 568px;
  border-radius: 20px;
}

main {
  width: 380px;
}

h1 {
  margin: 8px 0;
  color: var(--accent);
}

h1 span,
h2,
.card span {
  color: var(--secondary-text);
  font-weight: 400;
}

h2 {
  margin: 24px 0 8px;
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

a,
#status {
  color: var(--accent);
  font-weight: 600;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.options {
  display: flex;
  gap: 16px;
  accent-color: var(--accent);
}

.inbox {
  display: grid;
  gap: 8px;
}

.card {
  display: grid;
  align-content: start;
  margin: 0;
  padding: 12px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
  text-align: start;
}

.card span {
  font-size: 13px;
  white-space: pre-line;
}

button.card:hover {
  border-color: var(--accent);
  cursor: pointer;
}
