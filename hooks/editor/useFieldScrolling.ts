import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { DocumentField } from '@/domain/documents/documentInput';

interface FieldScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  /** Returns the ref for the view that holds `fields`. */
  registerSection: (fields: DocumentField[]) => (view: View | null) => void;
  scrollToField: (field: DocumentField) => void;
}

export function useFieldScrolling(): FieldScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [sectionViews] = useState(() => new Map<DocumentField, View | null>());

  return {
    scrollRef,
    contentRef,
    registerSection: (fields) => (view) => {
      for (const field of fields) sectionViews.set(field, view);
    },
    scrollToField(field) {
      if (!contentRef.current) return;
      Keyboard.dismiss();
      sectionViews
        .get(field)
        ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
  };
}
