:root {
  color-scheme: light dark;
  --page: #fafafa;
  --card: #f5f5f5;
  --border: #dde1e8;
  --text: #1f2733;
  --muted-text: #5f6673;
  --primary-fill: #2463eb;
  --primary-text: #2463eb;
  --danger-fill: #c62828;
  --danger-text: #c62828;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #121417;
    --card: #181b20;
    --border: #232730;
    --text: #eef2f5;
    --muted-text: #9aa0a8;
    --primary-fill: #2d69eb;
    --primary-text: #7aa2f7;
    --danger-text: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin-inline: auto;
  padding: 0 16px 24px;
  background: var(--page);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 12px;
  border-bottom: 1px solid var(--border);
  font-size: 1.125rem;
  font-weight: 700;
}

header svg {
  width: 32px;
  height: 32px;
}

main,
form,
footer {
  display: grid;
  gap: 12px;
}

main,
footer {
  padding-top: 16px;
}

h1 {
  font-size: 1.375rem;
}

footer {
  color: var(--muted-text);
  font-size: 0.875rem;
}

a {
  color: var(--primary-text);
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}

nav a {
  min-width: 44px;
  padding-block: 12px;
}

label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}

input,
select,
.button {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--muted-text);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
  font: inherit;
  font-weight: 400;
}

.button {
  border-color: var(--border);
  background: var(--card);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.primary,
.button.danger {
  border-color: transparent;
  background: var(--primary-fill);
  color: #fff;
}

.button.danger {
  background: var(--danger-fill);
}

.card {
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}

[role='alert'] {
  color: var(--danger-text);
  font-weight: 600;
}
