/**
 * Plays the element, and returns the function that pauses it. Browsers refuse sound before the
 * first interaction, so a refused start is repeated at the next click.
 */
export function startPlayback(media: HTMLMediaElement): () => void {
  const controller = new AbortController();
  const playMedia = () =>
    media.play().catch((error: DOMException) => {
      if (error.name !== 'NotAllowedError') return;
      const options = { once: true, capture: true, signal: controller.signal };
      document.addEventListener('click', playMedia, options);
    });
  void playMedia();
  return () => {
    controller.abort();
    media.pause();
  };
}
