import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Above a field is its label. Beneath it are its error and, often, its button. */
const ROOM = { above: 28, beneath: 132 };

type Span = { top: number; bottom: number };

/** How far to scroll down for a field to have its room. Its top never leaves the view. */
export function distanceToReveal(field: Span, view: Span): number {
  const wanted = field.bottom + ROOM.beneath - view.bottom;
  return Math.max(0, Math.min(wanted, field.top - ROOM.above - view.top));
}

function revealFocusedField(scroll: ScrollView | null): void {
  if (!scroll || !Keyboard.isVisible()) return;
  const view = scroll.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !view?.contains(field)) return;
  const distance = distanceToReveal(field.getBoundingClientRect(), view.getBoundingClientRect());
  if (distance > 0) scroll.scrollTo({ y: view.scrollTop + distance });
}

type Props = Omit<ScrollViewProps, 'onLayout'> & { ref?: Ref<ScrollView> };

/** Keeps the focused field in sight when a phone's keyboard takes the room that it stood in. */
export function FormScroll({ ref, ...props }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroll.current!, []);

  // The view shrinks before the keyboard has shown on iOS, and after it on Android.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => revealFocusedField(scroll.current));
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={() => revealFocusedField(scroll.current)}
      {...props}
    />
  );
}
