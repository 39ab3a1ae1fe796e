import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View } from 'react-native';

import { OnNavy, radius, spacing, themedStyles } from '@/theme';

import { Column, type FlexProps } from './Flex';

export function Card({ style, ...props }: FlexProps): ReactElement {
  return <Column style={[useStyles().card, style]} {...props} />;
}

/** A card of rows with a line between each two. */
export function ListCard({ children, style, ...props }: FlexProps): ReactElement {
  return (
    <Card gap="none" style={[useStyles().list, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row's share of a card, for a list that draws only the rows in view. */
export function CardSlice({
  isFirst,
  isLast,
  ...props
}: FlexProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Card
      gap="none"
      style={[styles.list, !isFirst && styles.openTop, !isLast && styles.openBottom]}
      {...props}
    />
  );
}

/** The one navy card of a screen. Everything inside it takes colours that stand on navy. */
export function Hero({ children, style, ...props }: FlexProps): ReactElement {
  return (
    <Card style={[useStyles().hero, style]} {...props}>
      <OnNavy>{children}</OnNavy>
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { padding: 0, overflow: 'hidden' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  hero: {
    borderRadius: radius.hero,
    borderColor: colors.heroBorder,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
