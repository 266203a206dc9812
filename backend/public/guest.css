.hero {
  padding: 24px 16px 20px;
}
.hero p {
  margin: 0;
  text-wrap: balance;
  font-size: 0.9375rem;
}
.hero.memorial {
  background: var(--memorial-tint);
  color: var(--memorial);
}
.hero.memorial .emblem {
  background: #fff;
  color: inherit;
}
form.card {
  padding-top: 6px;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
}
.visually-hidden:focus + span {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.visually-hidden:focus:not(:focus-visible) + span {
  outline: 0;
}
.kinds {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
.kinds label {
  flex: 1 0 3.75rem;
}
.chip {
  display: block;
  padding: 10px 4px;
  border: 1px solid var(--border);
  border-radius: 99px;
  font-size: 0.9375rem;
  font-weight: 800;
  text-align: center;
  white-space: nowrap;
  cursor: pointer;
}
:checked + .chip {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.panel {
  text-align: center;
}
.panel p {
  margin: 8px 0 0;
}
.panel .emblem {
  display: block;
  margin: 16px auto 0;
}
.preview:not([hidden]) + .emblem {
  display: none;
}
.button.outline {
  background: #fff;
  box-shadow: inset 0 0 0 1px var(--border);
  color: var(--primary);
}
/* The level meter shows only during a recording. */
meter:not([hidden]) + .button {
  background: var(--danger);
  color: #fff;
}
.preview,
meter,
progress {
  display: block;
  width: 100%;
  margin-top: 12px;
}
meter,
progress {
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 99px;
  background: var(--primary-tint);
}
::-webkit-meter-inner-element {
  display: block;
}
::-webkit-meter-bar,
::-webkit-progress-bar {
  top: 0;
  height: 10px;
  border: 0;
  background: var(--primary-tint);
}
::-webkit-meter-optimum-value,
::-webkit-progress-value {
  height: 10px;
  background: var(--primary);
}
::-moz-meter-bar,
::-moz-progress-bar {
  background: var(--primary);
}
img.preview,
video.preview {
  max-height: 320px;
  border-radius: 12px;
  background: var(--background);
  object-fit: contain;
}
.input:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.handwriting {
  display: block;
  font:
    1.5625rem/1.2 Caveat,
    Nunito,
    sans-serif;
  resize: none;
}
.handwriting.caption {
  height: 5.5rem;
}
.error {
  margin: 12px 0 0;
  padding: 12px;
  border-radius: 12px;
  background: var(--danger-tint);
  font-size: 0.9375rem;
}
.error:empty {
  margin: 0;
  padding: 0;
}
.panel.compact :is(img, video).preview {
  height: 96px;
  object-fit: contain;
}
.panel.compact :is(label, p, #record) {
  display: none;
}
