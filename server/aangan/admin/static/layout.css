.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.25;
}
.brand svg {
  width: 44px;
}
.brand small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.dialog-page {
  max-width: 26rem;
  margin-inline: auto;
  padding: 14vh 1rem 1rem;
}
.dialog-page .brand {
  justify-content: center;
  margin-bottom: 1.5rem;
}

.shell main {
  max-width: 76rem;
  padding: 1.5rem clamp(1rem, 3vw, 2rem);
}
.sidebar {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  padding: 1.25rem 1rem;
  outline: 1px solid var(--border);
  background: var(--card);
}
.sidebar nav {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
}
.sidebar nav a:not([aria-current], :hover) {
  color: var(--text);
}
.sidebar form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  margin-top: auto;
}
.columns,
.columns > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}

@media (width >= 62rem) {
  :root {
    /* Tabler offsets the page by the scrollbar's width. */
    margin-left: 0;
  }
  .shell {
    display: grid;
    grid-template-columns: 14.5rem minmax(0, 1fr);
  }
  .sidebar {
    position: sticky;
    top: 0;
    height: 100vh;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr) 20rem;
  }
}
