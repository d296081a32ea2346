import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './card';
import { Divider } from './divider';
import { Heading } from './text';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Heading variant="smallBold" color="textSecondary">
      {title}
    </Heading>
  );
}

/** Rows in one card, with dividers between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACING.card },
});
