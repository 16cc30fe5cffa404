import type { ReactNode } from 'react';

import { usePaymentWatch } from '@/hooks/wallet';
import { useTopUpStore } from '@/stores/topUps';

function PaymentWatch({ paymentId }: { paymentId: string }): ReactNode {
  usePaymentWatch(paymentId);
  return null;
}

/** Mounted once, so that a top-up is followed whichever screen is open. */
export function PaymentWatcher(): ReactNode {
  const topUps = useTopUpStore((state) => state.topUps);
  return topUps.filter((topUp) => topUp.status === 'pending').map(({ id }) => <PaymentWatch key={id} paymentId={id} />);
}
