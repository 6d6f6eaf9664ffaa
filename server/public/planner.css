/* The layout and parts that all of the planner's pages use. planner-import.css has the rest. */
@import url('/assets/planner-import.css');

[hidden] {
  display: none !important;
}
ul,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}

.accent {
  --tone: var(--accent);
  --tone-container: var(--accent-container);
}
.success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
.info {
  --tone: var(--info);
  --tone-container: var(--info-container);
}
.neutral {
  --tone: var(--on-surface);
  --tone-container: var(--surface-variant);
}

.top-bar,
.planner-page {
  max-width: 1040px;
  margin: 0 auto;
  padding: 16px;
}
.top-bar {
  display: flex;
  align-items: center;
  gap: 16px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-right: auto;
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
}
.user-name {
  overflow: hidden;
  color: var(--on-surface-variant);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.planner-page,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.planner-page {
  max-width: 800px;
  padding-bottom: 48px;
  overflow-wrap: anywhere;
}
.planner-page.wide {
  max-width: 1040px;
}
.planner-page > .lead {
  margin-top: -8px;
}
.planner-page .card {
  padding: 20px;
}
.stack.tight {
  gap: 8px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  gap: 16px;
  margin: 8px 0 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.payroll .actions > * {
  flex: 1;
}

.button {
  gap: 8px;
  white-space: nowrap;
}
.button.small {
  min-height: 44px;
  padding: 8px 20px;
}
.caption {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  font-weight: 400;
}
.field input,
.field select {
  font-weight: 400;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
}
.icon-badge,
.tag,
.notice {
  background: var(--tone-container);
  color: var(--tone);
}
.icon-badge {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
}
.icon-badge .icon {
  width: 28px;
  height: 28px;
}
.tag {
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 8px;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 40px;
}
.figure {
  display: block;
  color: var(--tone);
  font-size: 2.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 300;
  line-height: 1.1;
}

.planner-page .message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 20px;
  text-align: center;
}
.message > p {
  max-width: 480px;
}
.message > .icon-badge {
  margin-bottom: 8px;
}
.message > .button,
.message > .actions {
  justify-content: center;
  margin-top: 16px;
}

.project-row,
.project-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.planner-page .project-row {
  min-height: 76px;
  padding: 16px 20px;
}
.project-text {
  flex: 1 1 200px;
  font-size: 1rem;
}
.project-text > .caption {
  display: block;
}

@media (max-width: 720px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .user-name {
    display: none;
  }
  .figures {
    column-gap: 28px;
  }
}
