@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('../../assets/fonts/Manrope-ExtraBold.ttf');
}

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  * {
    scrollbar-color: theme('colors.surface-highest') transparent;
    scrollbar-width: thin;
  }

  body {
    @apply bg-background-deep text-sm text-foreground antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-1 outline-accent;
  }

  input::placeholder,
  textarea::placeholder {
    @apply text-muted;
  }

  input[type='checkbox'] {
    @apply size-4 accent-accent;
  }
}

@layer components {
  .field {
    @apply w-full rounded-lg border border-outline bg-background-deep px-3 py-2;
  }

  .card {
    @apply rounded-xl border bg-surface-low;
  }

  .section-label {
    @apply text-[0.6875rem] font-semibold uppercase tracking-widest text-muted;
  }

  .link {
    @apply rounded font-medium text-foreground underline decoration-outline underline-offset-2 hover:text-accent;
  }

  /* Clipped, so that stacked combining marks cannot draw over the controls. */
  .user-text {
    @apply overflow-hidden whitespace-pre-wrap [overflow-wrap:anywhere] [unicode-bidi:plaintext];
  }
}

[cmdk-group-heading] {
  @apply section-label px-3 pb-1 pt-3;
}
