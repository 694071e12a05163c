import { spacing } from '@pinfold/ui';
import { createRef, useEffect, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';

/** In the order in which the editor shows them. */
export const TEXT_FIELD_NAMES = [
  'name',
  'address',
  'infoText',
  'homepage',
  'phone',
  'email',
] as const;

export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

// Leaves room for the label above an input.
const SCROLL_MARGIN = 2 * spacing.xxl;

export interface FieldFocus {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the view that holds all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  registerInput: (name: TextFieldName, input: TextInput | null) => void;
  scrollToView: (view: Pick<View, 'measureLayout'> | null) => void;
  /** Also scrolls to the field, which focus alone does not do for one that is already focused. */
  focusField: (name: TextFieldName) => void;
  /** Repeats the scroll of `focusField`, if its field still has the focus. */
  repeatScroll: () => void;
}

function createFieldFocus(): FieldFocus {
  const scrollViewRef = createRef<ScrollView>();
  const contentRef = createRef<View>();
  const inputs = new Map<TextFieldName, TextInput | null>();
  let requestedInput: TextInput | null = null;

  function scrollToView(view: Pick<View, 'measureLayout'> | null): void {
    if (contentRef.current !== null) {
      view?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
      );
    }
  }

  function focusField(name: TextFieldName): void {
    requestedInput = inputs.get(name) ?? null;
    requestedInput?.focus();
    scrollToView(requestedInput);
  }

  function repeatScroll(): void {
    if (requestedInput?.isFocused()) {
      scrollToView(requestedInput);
    }
  }

  return {
    scrollViewRef,
    contentRef,
    registerInput: (name, input) => void inputs.set(name, input),
    scrollToView,
    focusField,
    repeatScroll,
  };
}

export function useFieldFocus(): FieldFocus {
  const [fieldFocus] = useState(createFieldFocus);

  // The last fields can scroll clear of the keyboard, with their errors, only once it has opened.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', fieldFocus.repeatScroll);
    return () => subscription.remove();
  }, [fieldFocus]);

  return fieldFocus;
}
