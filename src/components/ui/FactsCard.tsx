import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Row } from './Layout';

export type Fact = [label: string, value: string];

export function FactsCard({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {facts.map(([label, value], index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row isSpread wraps gap={4}>
            <AppText color="muted">{label}</AppText>
            <AppText variant="strong">{value}</AppText>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 11, paddingHorizontal: 16 } });
