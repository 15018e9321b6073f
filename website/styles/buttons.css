.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: var(--primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  opacity: 0.7;
}

.button[aria-disabled="true"] {
  opacity: 0.45;
  cursor: default;
}

.button[aria-busy="true"] {
  opacity: 1;
}

.button.compact {
  flex: none;
  min-width: 48px;
  min-height: 48px;
  padding: 0 12px;
  font-size: 0.875rem;
}

.button.primary {
  background: var(--primary);
  color: var(--onPrimary);
  box-shadow: 0 4px 10px var(--shadow);
}

.button.tinted {
  background: var(--primaryTint);
}

.button.neutral {
  background: var(--text);
  color: var(--background);
}

.button.destructive {
  background: var(--dangerTint);
  color: var(--danger);
}

.button.emergency {
  background: var(--emergency);
  color: var(--onSolid);
  box-shadow: 0 4px 10px var(--shadow);
}
