import {type PropsWithChildren, useEffect, useRef} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useRequiredContext} from '../../context/useRequiredContext';
import {ScrollToViewContext} from './ScreenScrollView';

interface ScrollAnchorProps {
  /** Whether this anchor contains the form's first error. */
  isTarget: boolean;
  /** The number of rejected submits. Each increase scrolls to the target. */
  rejectionCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls its children into view inside a `ScreenScrollView`. */
export function ScrollAnchor({
  isTarget,
  rejectionCount,
  style,
  children,
}: PropsWithChildren<ScrollAnchorProps>) {
  const scrollToView = useRequiredContext(
    ScrollToViewContext,
    'ScreenScrollView',
  );
  const viewRef = useRef<View>(null);
  const previousCountRef = useRef(rejectionCount);

  useEffect(() => {
    if (
      rejectionCount > previousCountRef.current &&
      isTarget &&
      viewRef.current
    ) {
      scrollToView(viewRef.current);
    }
    previousCountRef.current = rejectionCount;
  }, [isTarget, rejectionCount, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
