import {
  IconTile,
  RowContent,
  spacing,
  Text,
  useIsCompactWidth,
  type Glyph,
  type Tone,
} from '@pinfold/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// The window's width divided by the font scale, below which the button would squeeze the title.
const MIN_INLINE_BUTTON_WIDTH = 300;

interface StatusRowProps {
  glyph: Glyph;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** A sentence, which gets the card's full width. */
  explanation?: string;
  button: ReactElement;
  children?: ReactNode;
}

export function StatusRow({
  glyph,
  tone,
  title,
  subtitle,
  explanation,
  button,
  children,
}: StatusRowProps): ReactElement {
  const isButtonInline = !useIsCompactWidth(MIN_INLINE_BUTTON_WIDTH);

  return (
    <>
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={<IconTile glyph={glyph} tone={tone} />}
        trailing={isButtonInline && button}
      />
      {explanation ? (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {explanation}
        </Text>
      ) : null}
      {children ? <View style={styles.footer}>{children}</View> : null}
      {!isButtonInline && button}
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: 14, paddingBottom: spacing.md } });
