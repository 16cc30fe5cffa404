import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { formatNameAndClass, joinFacts } from '@/domain/labels';
import { announceText } from '@/services/feedback';
import { RADII } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import type { DinerLabel } from '@contract/endpoints/counter';
import { Refusal } from '@contract/refusals';

const TONES = {
  done: { fill: 'action', ink: 'onAction', icon: 'checkmark-circle' },
  attention: { fill: 'amberFill', ink: 'onAmber', icon: 'warning' },
  failure: { fill: 'error', ink: 'onError', icon: 'close-circle' },
} as const;

type Props = { tone: keyof typeof TONES; headline: string; diner?: DinerLabel; detail?: string; children?: ReactNode };

/** Red is for a bad code or a failed request, never for the state of a child's account. */
export function getErrorTone(error: Error): Props['tone'] {
  return error instanceof Refusal && error.code !== 'card_blocked' && 'diner' in error.details
    ? 'attention'
    : 'failure';
}

/** A scan's outcome, readable at arm's length. */
export function ResultCard({ tone, headline, diner, detail, children }: Props): ReactNode {
  const palette = usePalette();
  const { fill, ink, icon } = TONES[tone];
  const name = diner && formatNameAndClass(diner);
  useEffect(() => announceText(joinFacts(headline, name, detail)), [headline, name, detail]);

  return (
    <Column
      testID="scan-result"
      role="alert"
      aria-live="assertive"
      style={[styles.card, { backgroundColor: palette[fill] }]}
    >
      <Row gap={12}>
        <Icon name={icon} size={44} color={ink} />
        <Column gap={0} fills>
          <AppText variant={name ? 'bold' : 'title'} color={ink}>
            {headline}
          </AppText>
          {name ? (
            <AppText variant="title" color={ink}>
              {name}
            </AppText>
          ) : null}
          {detail ? (
            <AppText variant="heading" color={ink}>
              {detail}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: 16, borderRadius: RADII.card } });
