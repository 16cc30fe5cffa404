import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { StatusLine } from '@/components/ui/Status';
import type { DinerDay } from '@/domain/days';
import { describeAvailability, describeBooking } from '@/domain/statuses';
import { useLocale } from '@/i18n/useLocale';
import type { Instant } from '@contract/rules/calendar';

import { DateTile } from './DateTile';

const LOOKS = {
  booked: { variant: 'filled', color: 'ink' },
  open: { variant: 'dashed', color: 'brand' },
  closed: { variant: 'muted', color: 'muted' },
} as const;

export function DayCard({ day, now }: { day: DinerDay; now: Instant }): ReactNode {
  const locale = useLocale();
  const { booking, date } = day;
  const { title, status } = booking
    ? { title: booking.dishName, status: describeBooking(booking, now, locale) }
    : describeAvailability(day, now, locale);
  const unbookedTone = day.state === 'open' ? 'open' : 'closed';
  const tone = booking ? 'booked' : unbookedTone;

  return (
    <Card
      variant={LOOKS[tone].variant}
      aria-label={`${locale.formatDate(date, 'long')}, ${title}, ${status.label}`}
      onPress={() => router.push(`/day/${date}`)}
      style={styles.card}
    >
      <DateTile date={date} tone={tone} />
      <Column gap={2} fills>
        <AppText variant="strong" color={LOOKS[tone].color}>
          {title}
        </AppText>
        <StatusLine {...status} />
      </Column>
      <Icon name="chevron-forward" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, paddingRight: 14 },
});
