.shell {
  max-width: 75rem;
  margin-inline: auto;
  padding: 0 20px 32px;
}

.shell-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px 32px;
  align-items: start;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--shadow);
}

.navigation {
  display: none;
  gap: 4px;
  padding: 12px;
  border-radius: 28px;
}

.navigation[data-open='true'] {
  display: grid;
}

.navigation-link {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 48px;
  padding: 4px 16px;
  border-radius: 16px;
  color: var(--text-muted);
  font-weight: 600;
  text-decoration: none;
}

.navigation-link:hover {
  background: var(--subtle-tint);
}

.navigation-link[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}

.rows {
  margin: 0;
  padding-block: 4px;
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  min-height: 72px;
  padding-block: 14px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

/* Equal columns that stack when the screen is narrow or the text is large. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--column-width, 18rem)), 1fr));
  gap: 16px;
}

.action-tile {
  display: flex;
  flex: 1 1 7.5rem;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  color: inherit;
  font-weight: 600;
  line-height: 1.45;
  text-decoration: none;
}

.action-tile:hover {
  border-color: var(--accent);
}

.action-tile:active {
  scale: 0.98;
}

@media (min-width: 62em) {
  .shell-body {
    grid-template-columns: min(15rem, 30%) minmax(0, 1fr);
  }

  .navigation {
    display: grid;
  }

  .card:not(.navigation) {
    padding-inline: 24px;
  }
}
