import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { parseConsentText, type ConsentBlock } from '@/domain/consent-text';

/** A consent's full text in a card. Each block is one stop for a screen reader. */
export function ConsentText({ text }: { text: string }): ReactNode {
  const blocks = useMemo(() => parseConsentText(text), [text]);
  return (
    <Card style={styles.card}>
      {blocks.map((block, index) => (
        <Block key={index} {...block} isFirst={index === 0} />
      ))}
    </Card>
  );
}

function Block({ kind, spans, isFirst }: ConsentBlock & { isFirst: boolean }): ReactNode {
  if (kind === 'heading') {
    return (
      <Heading variant="heading" style={!isFirst && styles.heading}>
        {spans.map((span) => span.text).join('')}
      </Heading>
    );
  }

  const content = spans.map(({ text, isBold }, index) =>
    isBold ? (
      <Text key={index} variant="bodyBold">
        {text}
      </Text>
    ) : (
      text
    ),
  );
  if (kind === 'paragraph') return <Text>{content}</Text>;

  return (
    <View style={styles.listItem}>
      <Text aria-hidden variant="bodyBold" color="primary">
        •
      </Text>
      <Text style={styles.listItemText}>{content}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: { marginTop: SPACING.md },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemText: { flex: 1, minWidth: 0 },
});
