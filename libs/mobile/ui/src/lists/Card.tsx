import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

/** Groups its children, with a hairline between them. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
