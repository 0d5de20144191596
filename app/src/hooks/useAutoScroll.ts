import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** In points. A list whose end is this close counts as scrolled to its end. */
const END_DISTANCE = 48;

/**
 * List props that keep the end in view as rows grow or the keyboard opens, until the user scrolls up.
 * FlashList's own autoscroll can stop following after a row that is taller than its threshold.
 */
export function useAutoScroll<Item>(isEnabled: boolean) {
  const ref = useRef<FlashListRef<Item>>(null);
  const scrollPosition = useRef({ offset: 0, isScrolledUp: false });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const isAtEnd =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset < END_DISTANCE;
    const previous = scrollPosition.current;
    const isScrolledUp = isEnabled && !isAtEnd && (previous.isScrolledUp || offset < previous.offset);
    scrollPosition.current = { offset, isScrolledUp };
  }

  function scrollToEnd() {
    if (isEnabled && !scrollPosition.current.isScrolledUp) ref.current?.scrollToEnd({ animated: true });
  }

  return { ref, onScroll: handleScroll, onContentSizeChange: scrollToEnd, onLayout: scrollToEnd };
}
