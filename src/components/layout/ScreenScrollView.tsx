import {
  type ComponentRef,
  createContext,
  type PropsWithChildren,
  useCallback,
  useRef,
} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useBottomInset} from '../../hooks/useBottomInset';
import {SPACING} from '../../theme/metrics';

// The height of the screen footer and one row of suggestions or an error.
const KEYBOARD_CLEARANCE = 150;
// Keeps the card heading above a target visible.
const SCROLL_MARGIN = 72;

export const ScrollToViewContext = createContext<
  ((target: View) => void) | null
>(null);

/** A padded column of cards that keeps the focused input above the keyboard. */
export function ScreenScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{contentStyle?: StyleProp<ViewStyle>}>) {
  const bottomInset = useBottomInset();
  const scrollViewRef =
    useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((target: View) => {
    if (contentRef.current) {
      target.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({y: Math.max(0, top - SCROLL_MARGIN)}),
      );
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: bottomInset}}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.md},
});
