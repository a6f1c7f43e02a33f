html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Text fields draw their own focus state, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
.simulated-insets > [style*='safe-area-inset'] {
  padding-top: 20px !important;
}

@media (min-height: 700px) {
  .simulated-insets > [style*='safe-area-inset'] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }
}
