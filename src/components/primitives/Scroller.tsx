import { useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { RevealContext } from '../../contexts/display/refusals';

/** Room for the field and label above a refusal, and for the way out that may be offered below it. */
const ROOM = { above: 96, below: 72 };

interface Span {
  top: number;
  bottom: number;
}

const spanOf = (view: Pick<View, 'measureInWindow'>) =>
  new Promise<Span>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** Both React Native and its web build have this method, which their types leave out. */
type Scrolling = ScrollView & { getInnerViewRef(): View | null };

/** Scrolls no further than shows the highest of the refusals. */
async function revealFirst(scrolling: Scrolling, refusals: View[]) {
  const [frameView, contentView] = [scrolling.getNativeScrollRef(), scrolling.getInnerViewRef()];
  if (!frameView || !contentView) return;
  const [frame, content, spans] = await Promise.all([
    spanOf(frameView),
    spanOf(contentView),
    Promise.all(refusals.map(spanOf)),
  ]);
  const first = spans.reduce((highest, span) => (span.top < highest.top ? span : highest));
  const hiddenBelow = Math.max(0, first.bottom + ROOM.below - frame.bottom);
  // Above a keyboard there may be room for the refusal alone.
  const spare = frame.bottom - frame.top - (first.bottom - first.top);
  const roomAbove = Math.max(0, Math.min(ROOM.above, spare));
  const distance = Math.min(hiddenBelow, first.top - roomAbove - frame.top);
  if (distance !== 0) scrolling.scrollTo({ y: Math.max(0, frame.top - content.top + distance) });
}

/** A scroll view that brings any refusal within it into view. */
export function Scroller({ children, ...props }: ScrollViewProps) {
  const scrolling = useRef<Scrolling>(null);
  const waiting = useRef<View[]>([]);
  const reveal = useCallback((refusal: View) => {
    if (waiting.current.push(refusal) > 1) return;
    // By then all of this moment's refusals are known, and a footer that grew with them is laid out.
    requestAnimationFrame(() => {
      const refusals = waiting.current.splice(0);
      if (scrolling.current) void revealFirst(scrolling.current, refusals);
    });
  }, []);
  return (
    <ScrollView ref={scrolling} {...props}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
