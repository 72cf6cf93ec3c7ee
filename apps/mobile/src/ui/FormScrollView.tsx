import { noop } from 'es-toolkit';
import { useRef, type ReactElement, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from './tokens.ts';

/** The height of a field's label above it, and of its hint below it. */
const FIELD_MARGIN = spacing.xxl;

/** Keeps the focused field in view when the keyboard shrinks it, which only iOS does not do itself. */
export function FormScrollView({
  onScroll,
  ...scrollViewProps
}: Omit<ScrollViewProps, 'onLayout'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const viewport = viewportRef.current;
    const hasShrunk = layout.height < viewport.height;
    viewport.height = layout.height;
    const field = TextInput.State.currentlyFocusedInput();
    if (!hasShrunk || !field || !contentRef.current) return;
    field.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + FIELD_MARGIN - viewport.height;
        const offset = Math.min(bottomAlignedOffset, top - FIELD_MARGIN);
        if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
      },
      // Measuring fails for a field outside this scroll view.
      noop,
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      {...scrollViewProps}
      ref={scrollViewRef}
      {...(Platform.OS === 'ios' && {
        innerViewRef: contentRef as RefObject<View>,
        onLayout: revealFocusedField,
      })}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
