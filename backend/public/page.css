@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('/assets/fonts/nunito/400Regular/Nunito_400Regular.ttf');
}
@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('/assets/fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf');
}
@font-face {
  font-family: Caveat;
  font-display: swap;
  src: url('/assets/fonts/caveat/500Medium/Caveat_500Medium.ttf');
}

:root {
  --primary: #0a6a8c;
  --primary-tint: #dcf1f9;
  --background: #eff6f9;
  --border: #d8e3e8;
  --outline: #73909d;
  --text: #14262e;
  --text-muted: #526c78;
  --danger: #b93a2e;
  --danger-tint: #fdecea;
  --celebration: #f0b24f;
  --celebration-tint: #fff4de;
  --on-celebration: #5e3f08;
  --memorial: #5a4f86;
  --memorial-tint: #eeebf8;
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.5 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  padding: 14px;
  background: #fff;
  border-bottom: 1px solid var(--border);
  color: var(--primary);
  font-weight: 800;
}
main {
  max-width: 480px;
  margin: 0 auto;
  padding: 12px;
}
h1 {
  margin: 0 0 8px;
  font-size: min(1.5625rem, 10vw);
  line-height: 1.25;
}
h2 {
  margin: 20px 0 4px;
  font-size: 1.125rem;
}
h2 + p {
  margin-top: 0;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.card {
  margin-bottom: 12px;
  padding: 20px 16px;
  background: #fff;
  border-radius: 18px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 6%);
}
.card > :is(p, h2):first-child {
  margin-top: 0;
}
.card > p:last-child {
  margin-bottom: 0;
}
.centered {
  text-align: center;
  text-wrap: pretty;
}
.emblem {
  width: 72px;
  height: 72px;
  margin-bottom: 6px;
  padding: 20px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.destructive .emblem {
  background: var(--danger-tint);
  color: var(--danger);
}
.festive {
  background:
    url('/assets/confetti.svg') left top no-repeat,
    url('/assets/confetti.svg') right 4px top 6px no-repeat,
    var(--celebration-tint);
  color: var(--on-celebration);
}
.festive .emblem {
  background: var(--celebration);
  color: inherit;
}
.steps {
  margin: 8px 0 0;
  padding-left: 1.4em;
}
.steps li + li {
  margin-top: 8px;
}
.steps li::marker {
  color: var(--primary);
  font-weight: 800;
}
.footnote {
  padding: 0 16px;
}
.muted {
  color: var(--text-muted);
  font-size: 0.9375rem;
}
.error {
  color: var(--danger);
  font-weight: 800;
}
.label {
  display: block;
  margin: 12px 0 6px;
  font-size: 0.9375rem;
  font-weight: 800;
}
.input {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: inherit;
  font: inherit;
}
.input[aria-invalid='true'] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.input + .error {
  margin-top: 6px;
  font-size: 0.9375rem;
}
.button {
  display: block;
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 13px 20px;
  background: var(--primary);
  border: 0;
  border-radius: 26px;
  color: #fff;
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}
.button.danger {
  background: var(--danger);
}
.button:disabled {
  opacity: 0.5;
}
