#trip {
  display: grid;
  grid-template: "connection" auto "header" auto "map" auto "panel" 1fr / minmax(0, 1fr);
  min-height: 100vh;
}

#content {
  display: contents;
}

#connection {
  grid-area: connection;
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
  font-weight: 600;
}

#connection:not(:empty) {
  padding: 12px 20px;
}

/* Without a connection, the position is no longer known to be recent. */
#connection:not(:empty) ~ #content .success-text {
  color: inherit;
}

.trip-header {
  grid-area: header;
  padding: 24px 20px 16px;
  background: linear-gradient(135deg, var(--brand), var(--brandDeep));
  color: var(--onSolid);
}

.trip-header h1 {
  font-size: 1.625rem;
}

.trip-header.late {
  background: var(--warningTint);
  color: var(--warning);
}

.trip-header.overdue {
  background: var(--emergency);
}

.trip-panel {
  grid-area: panel;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px 20px 32px;
}

.trip-panel footer {
  display: grid;
  gap: 8px;
  margin-top: auto;
  padding-top: 16px;
}

/* The box is as wide as one coordinate, so that the longitude takes the second line. */
.position {
  width: min-content;
  margin: 4px 0;
  font-size: min(2.125rem, 10vw);
  font-weight: 900;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
  line-height: 1.15;
  overflow-wrap: normal;
}

.position-summary {
  font-size: 0.8125rem;
}

.script p {
  margin-top: 4px;
  line-height: 1.55;
}

.steps {
  display: grid;
  gap: 8px;
  padding-left: 24px;
}

.steps li::marker {
  font-weight: 800;
}

.flag-alpha {
  fill: var(--brand);
  stroke: var(--primary);
  stroke-linejoin: round;
}

.flag-alpha rect {
  fill: var(--onSolid);
}

.plan-details {
  padding-block: 0;
}

.plan-details summary {
  cursor: pointer;
}

.plan-details summary::-webkit-details-marker {
  display: none;
}

.plan-details[open] summary > .icon {
  transform: rotate(180deg);
}

.plan-details dl > div {
  display: grid;
  grid-template-columns: 2fr 3fr;
  align-items: baseline;
  gap: 12px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}

.plan-details dt {
  color: var(--textMuted);
  font-size: 0.875rem;
}

.plan-details dd {
  font-weight: 600;
  white-space: pre-line;
}

@media (min-width: 860px) {
  #trip {
    grid-template: "connection map" auto "header map" auto "panel map" 1fr / 440px minmax(0, 1fr);
  }
}
