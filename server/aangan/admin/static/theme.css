/* The app's palette (mobile/src/theme), applied to the Tabler styles that SQLAdmin bundles. */
:root {
  color-scheme: light dark;
  --page: light-dark(#fafafa, #121417);
  --card: light-dark(#f5f5f5, #181b20);
  --field: light-dark(#ffffff, #121417);
  --border: light-dark(#dde1e8, #232730);
  --text: light-dark(#1f2733, #eef2f5);
  --muted: light-dark(#5f6673, #9aa0a8);
  --primary: light-dark(#2463eb, #2d69eb);
  --blue: light-dark(#134cc9, #7aa2f7);
  --green: light-dark(#17753a, #3dc875);
  --amber: light-dark(#92400e, #f5b019);
  --red: light-dark(#c62828, #f87171);

  --tblr-font-sans-serif: system-ui, sans-serif;
  --tblr-body-font-size: 0.9375rem;
  --tblr-body-line-height: 1.5;
  --tblr-body-bg: var(--page);
  --tblr-body-color: var(--text);
  --tblr-emphasis-color: var(--text);
  --tblr-bg-surface: var(--card);
  --tblr-bg-surface-tertiary: var(--card);
  --tblr-bg-forms: var(--field);
  --tblr-border-color: var(--border);
  --tblr-border-color-translucent: var(--border);
  --tblr-border-radius: 12px;
  --tblr-primary: var(--primary);
  --tblr-primary-darken: #134cc9;
  --tblr-secondary: var(--muted);
  --tblr-danger: #c62828;
}

a,
a:hover {
  color: var(--blue);
}
p a {
  text-decoration: underline;
}
h1 {
  margin-bottom: 0.25rem;
  line-height: 1.5;
  overflow-wrap: anywhere;
}
h2 {
  margin-bottom: 0.75rem;
  font-size: 1.0625rem;
}
dl {
  display: grid;
  flex: 1 1 16rem;
  grid-template-columns: 7rem minmax(0, 1fr);
  gap: 0.375rem 1rem;
  margin: 0;
}
.card > dl {
  flex: none;
}
dt {
  color: var(--muted);
  font-weight: 400;
}
dd {
  margin: 0;
}

.card {
  flex: none;
  border-radius: 14px;
  box-shadow: none;
}
.card-body {
  padding: 1.25rem;
  overflow-wrap: anywhere;
}
.btn,
.form-control {
  min-height: 44px;
  box-shadow: none;
  font-size: inherit;
}
.btn {
  flex-shrink: 0;
}
.table thead th {
  padding-block: 0.75rem;
  font-size: 0.8125rem;
  letter-spacing: 0;
  text-transform: none;
}
.wide-cell {
  min-width: 14rem;
  overflow-wrap: anywhere;
}
.user-text {
  white-space: pre-wrap;
}
.entry + .entry {
  margin-top: 0.75rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--border);
}

.tone-blue,
.sidebar [aria-current] {
  background: light-dark(#e6ecf9, #262e40);
  color: var(--blue);
}
.tone-green {
  background: light-dark(#e6f5eb, #1a3d2a);
  color: var(--green);
}
.tone-amber {
  background: light-dark(#fef5e0, #3d2e15);
  color: var(--amber);
}
.tone-red {
  background: light-dark(#fce8e8, #3d1a1a);
  color: var(--red);
}
.tone-grey {
  background: var(--border);
  color: var(--text);
}
.status-badge,
.notice,
.sidebar [aria-current] {
  border-radius: 12px;
  font-weight: 600;
}
.status-badge {
  padding: 0.2rem 0.625rem;
  font-size: 0.8125rem;
  vertical-align: middle;
  white-space: nowrap;
}
.notice {
  padding: 0.75rem 1rem;
}

.action {
  margin-top: 0.5rem;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--field);
}
.action summary,
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 44px;
  padding-inline: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.action form {
  padding: 0 0.875rem 0.875rem;
}
.ti {
  font-size: 1.2em;
}

.profile-photo {
  width: 96px;
  height: 96px;
  border-radius: 14px;
  object-fit: cover;
}
.message {
  align-self: flex-start;
  max-width: 88%;
  margin-top: 0.5rem;
  padding: 0.5rem 0.875rem;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--field);
}
.message.from-reporter {
  align-self: flex-end;
  background: color-mix(in srgb, var(--primary) 10%, var(--field));
}
.message :is(img, video, audio) {
  display: block;
  width: 18rem;
  max-width: 100%;
  margin-block: 0.375rem;
  border-radius: 8px;
}
