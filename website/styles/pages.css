.auth-page {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
}

.auth-page main {
  width: min(100%, 420px);
  margin: auto;
  padding: 32px 20px 16px;
}

.wordmark {
  margin-bottom: 12px;
  text-align: center;
}

.wordmark h1 {
  font-size: 2.75rem;
  font-weight: 900;
  letter-spacing: -0.04em;
}

.wordmark .icon-circle {
  width: 84px;
  height: 84px;
  margin: 0 auto 12px;
}

.logo {
  width: 52px;
  height: 52px;
  background: currentColor;
}

.waves {
  display: block;
  width: 100%;
  height: 120px;
}

.waves path {
  fill: var(--waveBack);
  animation: drift 18s linear infinite;
}

.waves path:nth-child(2) {
  fill: var(--waveMiddle);
  animation-direction: reverse;
}

.waves path:nth-child(3) {
  fill: var(--brand);
  animation-duration: 12s;
}

.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.site-header > div,
.account-page {
  max-width: 1040px;
  margin: auto;
  padding: 4px 20px;
}

.account-page {
  gap: 16px;
  padding-block: 24px 48px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px 24px;
}

.section > .button {
  width: 100%;
  min-height: 48px;
}

.section > .notice,
.section > .empty-state {
  margin-bottom: 12px;
}

.title-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 48px;
}

.title-bar > .button,
.row-actions {
  display: flex;
  margin-right: -12px;
  margin-left: auto;
}

.row-subtitle::first-letter {
  text-transform: uppercase;
}

.notice .button {
  margin: -4px 0 -12px -12px;
  color: inherit;
  text-decoration: underline;
}

.readout {
  font-size: 2.25rem;
  font-weight: 900;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.03em;
  line-height: 1.15;
}

.empty-state {
  --illustrationSize: 140px;

  max-width: 360px;
  margin-inline: auto;
  padding-bottom: 4px;
  text-align: center;
}

.skeleton span {
  height: 48px;
  border-radius: 12px;
  background: var(--border);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.skeleton span:first-child {
  width: 45%;
  height: 24px;
}

@keyframes drift {
  to {
    transform: translateX(-400px);
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}

@media (max-width: 359px) {
  .section .icon-circle {
    display: none;
  }
}

@media (min-width: 860px) {
  .columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  }
}

@media (prefers-reduced-motion: reduce) {
  .waves path,
  .skeleton span {
    animation-name: none;
  }
}
