main:has(#sign-in:not([hidden])) {
  max-width: 27.5rem;
}
#content {
  container-type: inline-size;
}
#content[inert] {
  opacity: 0.6;
}
.title-bar,
.button-row,
.badges {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.title-bar {
  justify-content: space-between;
}
#account-email {
  font-size: 0.875rem;
}
.button-row button {
  padding: 8px 16px;
  font-size: 0.875rem;
}
.secondary.error {
  color: var(--error);
}

nav {
  display: flex;
  flex-wrap: wrap;
  border-bottom: 1px solid var(--outline);
}
nav a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 16px;
  border-bottom: 3px solid transparent;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
nav .badge {
  flex-shrink: 0;
}
nav a:hover,
nav a[aria-current] {
  color: var(--text);
}
nav a[aria-current] {
  border-bottom-color: var(--accent);
}

.badge {
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 0.75rem;
  font-weight: 600;
}
.badge-neutral {
  outline: 1px solid var(--outline);
  outline-offset: -1px;
  color: var(--text-secondary);
}
.badge-accent {
  background: var(--accent);
  color: #000;
}
.badge-error {
  background: #d32f2f;
  color: #fff;
}

.item {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
}
.item-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  flex: 1 1 16rem;
  gap: 12px;
}
.preview,
.initial {
  display: grid;
  place-items: center;
  width: 160px;
  overflow: hidden;
  border-radius: 10px;
}
.preview {
  height: 220px;
  background: var(--inset);
}
.preview img {
  width: 160px;
  height: 220px;
  object-fit: contain;
}
.initial {
  height: 160px;
  background: #ffcc0033;
  font-size: 56px;
  font-weight: 800;
  text-transform: uppercase;
}
.reports {
  max-height: 20rem;
  margin: 0;
  padding: 0 12px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--inset);
  font-size: 0.875rem;
  list-style: none;
}
.reports li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 2px 16px;
  padding: 10px 0;
}
.reports li + li,
td {
  border-top: 1px solid var(--outline);
}
.reports p {
  flex-basis: 100%;
}
strong,
th,
td:nth-child(2) {
  font-weight: 600;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 16px;
  text-align: center;
}

.table-frame {
  padding: 0;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 12px 16px;
  text-align: left;
}
th,
td:first-child {
  color: var(--text-secondary);
  white-space: nowrap;
}

.notice {
  position: fixed;
  bottom: 24px;
  inset-inline: 16px;
  width: fit-content;
  margin-inline: auto;
  padding: 12px 20px;
  border-radius: 14px;
  background: var(--text);
  color: var(--page);
  font-weight: 600;
  pointer-events: none;
}
.notice:empty {
  padding: 0;
}

/* In rem, so that large text on a wide window gets this layout too. */
@container (width < 36rem) {
  nav {
    gap: 8px;
    border-bottom: 0;
  }
  nav a {
    padding: 4px 14px;
    border: 1px solid var(--outline);
    border-radius: 24px;
    font-size: 0.875rem;
    white-space: normal;
  }
  nav a[aria-current] {
    border-color: var(--accent);
    background: var(--accent);
    color: #000;
  }
  nav a[aria-current] .badge {
    background: #000;
    color: #fff;
  }
  .initial {
    display: none;
  }
  .preview {
    width: 100%;
  }
  .item button {
    flex-grow: 1;
  }
  thead {
    display: none;
  }
  tr {
    display: grid;
    gap: 2px;
    padding: 12px 16px;
  }
  tr + tr {
    border-top: 1px solid var(--outline);
  }
  td,
  td:first-child {
    padding: 0;
    border-top: 0;
    white-space: normal;
  }
}
