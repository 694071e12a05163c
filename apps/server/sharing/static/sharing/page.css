body {
  display: flex;
  flex-direction: column;
  max-width: 32rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: clamp(16px, 5vw - 4px, 48px) 16px 24px;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-bottom: 16px;
}

main,
section {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main,
.message {
  flex-grow: 1;
}

footer {
  padding-top: 24px;
  font-size: 0.75rem;
  text-align: center;
  text-wrap: balance;
}

.message {
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px 16px;
  text-align: center;
  text-wrap: balance;
}

.summary {
  display: grid;
  gap: 4px;
}

.labels {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.badge {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--surface-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

#info-text {
  white-space: pre-wrap;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button {
  display: flex;
  flex: 1 1 10rem;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.button:active {
  opacity: 0.7;
}

.tonal,
.tile {
  background: var(--primary-container);
  color: var(--primary);
}

.card {
  overflow: hidden;
  padding: 14px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.rows {
  padding: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 13px 14px;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

a.row span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.row:not(:last-child) {
  border-bottom: 1px solid var(--divider);
}

a.row:is(:hover, :active) {
  background: var(--surface-muted);
}
