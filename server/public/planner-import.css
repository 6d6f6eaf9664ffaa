/* Upload, progress and preview. */

.drop-zone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 24px;
  border: 1px dashed var(--outline);
  border-radius: 8px;
  text-align: center;
}
.drop-zone .icon-badge {
  margin-bottom: 12px;
}
.drop-zone:hover,
.drop-zone:has(:focus-visible) {
  border: 1px solid var(--accent);
  box-shadow: inset 0 0 0 1px var(--accent);
}
.drop-zone input {
  max-width: 100%;
}

/* The input covers the zone, so the browser itself handles a click and a dropped file. */
.enhanced .drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.enhanced > .button {
  display: none;
}

.progress-block {
  display: grid;
  gap: 12px;
}
.progress-block [role='status'] {
  font-weight: 600;
}
progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--surface-variant);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--surface-variant);
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
.option,
label.project-heading,
summary {
  min-height: 44px;
  cursor: pointer;
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
}
.option-value {
  display: block;
  max-height: 8.4em;
  overflow-y: auto;
  color: var(--on-surface-variant);
  font-weight: 400;
  white-space: pre-line;
}
.conflict .option,
.encodings .option {
  align-items: flex-start;
  padding: 12px;
  border: 1px solid var(--divider);
  border-radius: 8px;
}
.conflict .option:has(:checked),
.encodings .option:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-container);
}
.conflict,
.encodings {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 8px;
}
.encodings {
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
}
.conflict legend {
  margin-bottom: 8px;
  padding: 0;
}
.conflict-label {
  display: block;
}

.project-card:not(:has([name='project']:checked)) .project-body,
.preview-form:has([name='preferFile']:checked) .conflict,
.activity-lists:empty {
  display: none;
}
.conflicts {
  padding-top: 16px;
}
.activity-lists + .conflicts {
  margin-top: -16px;
}
details,
.conflicts {
  border-top: 1px solid var(--divider);
}
summary {
  padding: 12px 0;
  font-weight: 500;
}
.activity-list,
.warning-list {
  display: grid;
  gap: 8px;
}
.activity-list {
  padding: 0 0 16px 16px;
}
.warning-list {
  padding-left: 20px;
  color: var(--on-surface-variant);
  list-style: disc;
}

.action-bar {
  position: sticky;
  bottom: 16px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 8px;
  border: 1px solid var(--divider);
  border-radius: 35px;
  background: var(--surface);
  box-shadow: 0 4px 24px light-dark(rgb(0 0 0 / 12%), rgb(0 0 0 / 60%));
}
.action-bar .button {
  min-width: 120px;
}
.action-bar .button.secondary {
  background: var(--surface-variant);
}
.action-bar p {
  margin-left: auto;
  padding: 0 16px;
}

/* Keeps a focused control clear of the action bar. */
html {
  scroll-padding-bottom: 112px;
}

@media (max-width: 720px) {
  .action-bar .button {
    flex: 1;
  }
  .action-bar .caption {
    display: none;
  }
}
