import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type RefObject} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {ChatRow} from './buildChatRows';

const END_TOLERANCE = 24;

export interface FollowEnd {
  listRef: RefObject<FlashListRef<ChatRow> | null>;
  /** More than one list height above the end. */
  isFarFromEnd: boolean;
  scrollToEnd(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** For a change in the size of the content or of the list, as when the keyboard opens. */
  handleResize(): void;
}

/** Keeps a list at its end until the user scrolls up. FlashList's own threshold stops following after a tall row. */
export function useFollowEnd(): FollowEnd {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isFollowingRef = useRef(true);
  const lastScrollRef = useRef({offset: 0, contentHeight: 0});
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  function handleResize(): void {
    if (isFollowingRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
    }
  }

  return {
    listRef,
    isFarFromEnd,
    handleResize,
    scrollToEnd() {
      isFollowingRef.current = true;
      handleResize();
    },
    handleScroll({
      nativeEvent: {contentOffset, contentSize, layoutMeasurement},
    }) {
      // A browser collapses a covered screen and resets its offset.
      if (layoutMeasurement.height === 0) {
        return;
      }
      const distanceToEnd =
        contentSize.height - layoutMeasurement.height - contentOffset.y;
      // The list also moves by itself, to compensate for rows that it has measured again.
      const isUserScrollingUp =
        contentOffset.y < lastScrollRef.current.offset &&
        contentSize.height === lastScrollRef.current.contentHeight;
      if (distanceToEnd <= END_TOLERANCE) {
        isFollowingRef.current = true;
      } else if (isUserScrollingUp) {
        isFollowingRef.current = false;
      }
      lastScrollRef.current = {
        offset: contentOffset.y,
        contentHeight: contentSize.height,
      };
      setIsFarFromEnd(distanceToEnd > layoutMeasurement.height);
    },
  };
}
