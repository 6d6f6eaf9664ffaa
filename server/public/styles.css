@font-face {
  font-family: Manrope;
  font-weight: 300;
  font-display: swap;
  src: url('/assets/fonts/300Light.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 400;
  font-display: swap;
  src: url('/assets/fonts/400Regular.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('/assets/fonts/500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 600;
  font-display: swap;
  src: url('/assets/fonts/600SemiBold.ttf');
}

/* The tokens mirror the app's constants/theme.ts. */
:root {
  --background:
    radial-gradient(70% 45% at 0% 0%, #e5defa, transparent),
    radial-gradient(70% 45% at 100% 10%, #edf4cd, transparent),
    radial-gradient(70% 45% at 100% 100%, #f6e9d3, transparent),
    radial-gradient(70% 45% at 0% 95%, #dde4f8, transparent), #f4f4f6;
  --surface: #ffffff;
  --surface-variant: #eeeef2;
  --divider: #e4e4e9;
  --outline: #85858e;
  --on-surface: #1b1b1f;
  --on-surface-variant: #55555d;
  --primary: #121317;
  --on-primary: #ffffff;
  --accent: #5b3fe0;
  --accent-container: #ece7fe;
  --success: #12703a;
  --success-container: #ddf3e5;
  --warning: #855000;
  --warning-container: #fdefd0;
  --error: #b8341f;
  --error-container: #fce4df;
  --info: #2853cc;
  --info-container: #e1e9fe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1a1d;
    --surface: #242428;
    --surface-variant: #313137;
    --divider: #36363c;
    --outline: #7a7a83;
    --on-surface: #e6e6e9;
    --on-surface-variant: #b1b1b8;
    --primary: #d8d8dc;
    --on-primary: #18181b;
    --accent: #bca9fa;
    --accent-container: #3a3454;
    --success: #5bd992;
    --success-container: #1f3d2d;
    --warning: #f2b740;
    --warning-container: #43371c;
    --error: #ff9280;
    --error-container: #492a26;
    --info: #97b3ff;
    --info-container: #28324f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: var(--background);
  background-attachment: fixed;
  color: var(--on-surface);
  font:
    400 0.9375rem/1.4 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 2rem;
  font-weight: 500;
  line-height: 1.19;
  letter-spacing: -0.02em;
}

h2,
strong,
label {
  font-weight: 600;
}

h2 {
  font-size: 1rem;
}

a {
  color: inherit;
}

input,
select,
button {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.lead {
  color: var(--on-surface-variant);
  font-size: 1.0625rem;
}

.lead strong {
  color: var(--on-surface);
}

.card {
  padding: 16px;
  border-radius: 8px;
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--surface);
  color: var(--on-surface);
}

.card .button.secondary {
  background: var(--surface-variant);
}

.button:active,
.button:disabled {
  opacity: 0.7;
}

.text-link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  color: var(--on-surface-variant);
  text-underline-offset: 3px;
}

.field {
  display: grid;
  gap: 8px;
}

.field input,
.field select {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  background: var(--surface);
  /* iOS zooms the page when a focused input's text is under 16 px. */
  font-size: 1rem;
  outline-offset: -1px;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field .code-input {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.25em;
}

.field-error {
  display: flex;
  gap: 8px;
  color: var(--error);
}

.field-error::before {
  content: '!' / '';
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  margin-top: 0.1rem;
  border-radius: 50%;
  background: var(--error);
  color: var(--surface);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.125rem;
  text-align: center;
}

.narrow-page {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-width: 440px;
  margin: 0 auto;
  padding: clamp(24px, 24vh - 112px, 160px) 24px 32px;
}

.narrow-page h1 {
  margin-top: 16px;
}

.narrow-page .lead {
  margin-bottom: 24px;
}

.narrow-page form {
  display: grid;
  gap: 24px;
}

.server-address {
  margin-bottom: 16px;
  font-size: 1.0625rem;
  font-weight: 600;
  user-select: all;
}
