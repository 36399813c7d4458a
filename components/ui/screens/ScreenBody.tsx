import { useState, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { ScrollOffsetContext } from '@/context/scrollOffset';
import { TAB_BAR_CLEARANCE } from '@/theme/layout';

import { Footer } from './Footer';

// Room for the rest of the focused field and for its error.
const CARET_CLEARANCE_POINTS = 56;

interface ScreenBodyProps extends PropsWithChildren {
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
}

/** The scrolling content of a screen. */
export function ScreenBody({
  footer,
  hasTabBar = false,
  scrollRef,
  contentRef,
  children,
}: ScreenBodyProps): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const [scrollOffsetStore] = useState(() => createStore(() => 0));
  const paddingBottom = (footer ? 0 : bottomInset) + (hasTabBar ? TAB_BAR_CLEARANCE : 0) + 20;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={{ flex: 1 }}
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => scrollOffsetStore.setState(event.nativeEvent.contentOffset.y)}
        bottomOffset={footerHeight + CARET_CLEARANCE_POINTS}
      >
        <View ref={contentRef} collapsable={false} className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
          <ScrollOffsetContext value={scrollOffsetStore}>{children}</ScrollOffsetContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
