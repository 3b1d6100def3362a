/* Pages that need no session: sign-in, account deletion and the policies. */

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  min-height: 100vh;
  padding: 40px 16px 24px;
  background:
    radial-gradient(60rem 30rem at 50% -8rem, var(--primary-tint), transparent)
      no-repeat,
    var(--background);
}

h1 {
  font-size: 2rem;
}

main.card {
  width: min(100%, 28rem);
  padding: clamp(24px, 6vw, 40px);
  border-radius: var(--radius-sheet);
}

main.document {
  width: min(100%, 46rem);
  line-height: 1.6;
}

.document h2 {
  margin-block: 12px -8px;
  font-size: 1.25rem;
}

main ul:not(.errorlist) {
  display: grid;
  gap: 6px;
  padding-inline-start: 20px;
}

li::marker {
  color: var(--primary-text);
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 24px;
}

footer a {
  padding-block: 12px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}
