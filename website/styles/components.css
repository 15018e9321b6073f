/* Shared by the website and the follower page. */

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.1875rem;
  font-weight: 900;
  letter-spacing: -0.03em;
}

.icon {
  display: block;
  flex: none;
  width: 22px;
  height: 22px;
}

/* Ionicons' SVGs leave these three classes to the page. */
.ionicon {
  display: block;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 36px;
}

.tone-primary {
  --tone: var(--primary);
  --toneTint: var(--primaryTint);
}

.tone-success {
  --tone: var(--success);
  --toneTint: var(--successTint);
}

.tone-warning {
  --tone: var(--warning);
  --toneTint: var(--warningTint);
}

.tone-danger {
  --tone: var(--danger);
  --toneTint: var(--dangerTint);
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--toneTint, var(--primaryTint));
  color: var(--tone, var(--primary));
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px;
  border-radius: 16px;
  background: var(--toneTint);
  font-size: 0.875rem;
  text-align: left;
}

.notice > .icon,
.notice-title {
  color: var(--tone);
  font-size: 1rem;
  font-weight: 700;
  letter-spacing: 0;
}

.rows {
  padding: 0;
  list-style: none;
}

.card > .rows:last-child {
  margin-bottom: -12px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row-text {
  display: grid;
  flex: 1;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.statistics dd {
  font-size: 1.25rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
}

.illustration {
  display: grid;
  place-items: center;
  width: var(--illustrationSize, 220px);
  height: var(--illustrationSize, 220px);
  margin-inline: auto;
  background: radial-gradient(closest-side, var(--waveBack) 35%, transparent);
}

.illustration img {
  width: 70%;
}

.message-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  max-width: 440px;
  min-height: 90vh;
  margin: auto;
  padding: 24px 20px;
  text-align: center;
}
