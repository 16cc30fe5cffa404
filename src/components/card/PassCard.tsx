import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/Status';
import { joinFacts } from '@/domain/labels';
import { describeStatus } from '@/domain/statuses';
import { useLocale } from '@/i18n/useLocale';
import { RADII } from '@/theme/tokens';
import type { Booking } from '@contract/models/bookings';

// A reference fits a 21-module code. Scanners need four white modules around it.
const MODULE_SIZE = 8;

/** Black on white in both themes. */
export function PassCard({ booking }: { booking: Booking }): ReactNode {
  const locale = useLocale();
  const { t, formatDate } = locale;
  return (
    <Card style={styles.card}>
      <AppText variant="eyebrow" color="muted" isCentered>
        {joinFacts(t('card.pass'), formatDate(booking.date, 'long'))}
      </AppText>
      <View accessible role="img" aria-label={t('card.passCode')} style={styles.quietZone}>
        <QRCode value={booking.reference} size={21 * MODULE_SIZE} color="black" backgroundColor="white" />
      </View>
      <AppText variant="title" selectable style={styles.reference}>
        {booking.reference}
      </AppText>
      <AppText color="muted" isCentered>
        {booking.dishName}
      </AppText>
      {booking.status !== 'booked' && <StatusPill {...describeStatus(booking.status, locale)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, paddingVertical: 20 },
  quietZone: { marginVertical: 8, padding: 4 * MODULE_SIZE, borderRadius: RADII.control, backgroundColor: 'white' },
  reference: { letterSpacing: 3 },
});
