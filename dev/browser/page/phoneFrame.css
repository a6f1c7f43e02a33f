.phones {
  display: flex;
  justify-content: center;
  gap: 24px;
  min-width: 0;
}

.phone-slot {
  position: relative;
  min-width: 0;
}

.phone-frame {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  padding: 12px;
  border-radius: 60px;
  background: theme('colors.black');
  box-shadow:
    inset 0 0 0 2px theme('colors.surface-highest'),
    0 24px 120px theme('colors.accent-soft');

  & iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 48px;
    background: theme('colors.background');
  }
}

.status-bar {
  position: absolute;
  inset: 12px 24px auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 47px;
  font-family: theme('fontFamily.body-strong');
  pointer-events: none;
}

.camera-cutout {
  width: 108px;
  height: 28px;
  border-radius: 14px;
  background: theme('colors.black');
}

.home-indicator {
  position: absolute;
  inset: auto 140px 20px;
  height: 5px;
  border-radius: 3px;
  background: theme('colors.foreground');
  pointer-events: none;
}

@media (max-width: 900px) {
  .phones {
    order: -1;
    width: 100%;
    height: calc(100dvh - 32px);
    overflow: clip;
  }
}
