*,
::before {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
  scrollbar-color: theme('colors.surface-highest') transparent;
}

body {
  color: theme('colors.foreground');
  font:
    14px/20px theme('fontFamily.body'),
    sans-serif;
  background:
    radial-gradient(45% 55% at 50% 105%, theme('colors.like / 22%'), transparent) fixed,
    radial-gradient(70% 90% at 50% 90%, theme('colors.accent-soft'), transparent) fixed,
    theme('colors.background-deep');
}

h1 {
  font: 26px/30px theme('fontFamily.display');
  letter-spacing: -0.6px;
}

h2 {
  color: theme('colors.secondary');
  font: 11px/24px theme('fontFamily.body-strong');
  letter-spacing: 1.4px;
  text-transform: uppercase;
}

strong,
time {
  font-family: theme('fontFamily.body-strong');
  font-weight: normal;
}

button {
  flex: none;
  min-width: 32px;
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  color: theme('colors.accent');
  background: theme('colors.accent-soft');
  font: 13px/20px theme('fontFamily.body-strong');
  cursor: pointer;

  &:hover:enabled {
    color: theme('colors.on-accent');
    background: theme('colors.accent');
  }

  &:disabled {
    opacity: 0.5;
  }
}

[role='switch'] {
  appearance: none;
  width: 38px;
  height: 22px;
  padding: 3px;
  border-radius: 11px;
  background: theme('colors.outline');
  cursor: pointer;

  &::before {
    content: '';
    display: block;
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: theme('colors.white');
    transition: translate 120ms;
  }

  &:checked {
    background: theme('colors.accent-strong');
  }

  &:checked::before {
    translate: 16px;
  }
}

[role='alert'] {
  color: theme('colors.danger');
}

.dev-page {
  display: flex;
  justify-content: center;
  gap: clamp(16px, 2.5vw, 48px);
  height: 100dvh;
  padding: 16px 24px;
}

.sidebar {
  display: flex;
  flex: 0 1 300px;
  flex-direction: column;
  justify-content: safe center;
  gap: 12px;
  min-width: 240px;
  overflow-y: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 4px 8px;
}

.card {
  display: flex;
  flex-direction: column;
  padding: 12px 16px;
  border-radius: 16px;
  background: theme('colors.glass');
}

.list-card {
  flex: 0 1 340px;
  min-height: 160px;

  & ul {
    padding: 0;
    overflow-y: auto;
  }

  & li {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 5px 0;
  }
}

.list-text {
  flex: 1;
  min-width: 0;

  & :is(strong, .hint) {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  & summary {
    display: block;
    cursor: pointer;
  }
}

.initial {
  flex: 0 0 34px;
  border-radius: 50%;
  color: theme('colors.on-accent');
  background: linear-gradient(135deg, theme('colors.accent'), theme('colors.accent-strong'));
  font: 15px/34px theme('fontFamily.heading');
  text-align: center;
}

.hint {
  color: theme('colors.muted');
  font-size: 13px;
}

.mail-text {
  padding-top: 8px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  color: inherit;
  text-decoration: none;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 12px 0 4px;
}

@media (max-width: 900px) {
  .dev-page {
    flex-wrap: wrap;
    height: auto;
  }
}
