/**
 * Safari ignores `interactive-widget`, and lays its keyboard over the page. So the page is fitted to what can still be
 * seen. With a transform, the body is the frame of sheets and dialogs too, though they are `position: fixed`.
 */
export function stayAboveKeyboard(viewport: VisualViewport): void {
  function fit(): boolean {
    const { height, offsetTop, scale } = viewport;
    // A pinch shrinks the viewport as well, and must be left to zoom.
    const covered = scale < 1.01 && height < document.documentElement.clientHeight - 1;
    document.body.style.height = covered ? `${height}px` : '';
    document.body.style.transform = covered ? `translateY(${offsetTop}px)` : '';
    return covered;
  }
  viewport.addEventListener('scroll', fit);
  viewport.addEventListener('resize', () => {
    if (fit()) document.activeElement?.scrollIntoView({ block: 'nearest' });
  });
}
