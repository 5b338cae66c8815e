import {type PropsWithChildren, useEffect, useRef} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useRequiredContext} from '../../context/useRequiredContext';
import {ScrollToViewContext} from './ScreenScrollView';

/** Each new object scrolls once, so the same anchor can be requested again. */
export interface ScrollRequest {
  anchorName: string | undefined;
}

interface ScrollAnchorProps {
  name: string;
  request: ScrollRequest | null;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls its children into view inside a `ScreenScrollView`. */
export function ScrollAnchor({
  name,
  request,
  style,
  children,
}: PropsWithChildren<ScrollAnchorProps>) {
  const scrollToView = useRequiredContext(
    ScrollToViewContext,
    'ScreenScrollView',
  );
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (request?.anchorName === name && viewRef.current) {
      scrollToView(viewRef.current);
    }
  }, [name, request, scrollToView]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
