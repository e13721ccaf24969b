import { useEffect, useRef, type RefObject } from 'react';
import { TextInput, type ScrollViewInstance } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Space above the focused input, for its label.
const LABEL_MARGIN = 28;

/**
 * Returns the ref for a `ScrollView` that shrinks above the keyboard, as in a sheet.
 * `KeyboardAwareScrollView` assumes a stationary frame, so it would scroll such a view too far.
 */
export function useScrollToFocusedInput(): RefObject<ScrollViewInstance | null> {
  const scrollRef = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const contentView = scrollRef.current?.getInnerViewRef();
      if (!contentView) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_x, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(y - LABEL_MARGIN, 0) });
      });
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
