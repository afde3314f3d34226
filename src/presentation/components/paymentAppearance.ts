import type { PaymentMethod, PaymentState } from '@tipahiya/domain/records';
import type { Tone } from '../../shared/components/layout';
import type { IconName } from '../../shared/components/text';

export const PAYMENT_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'money-bill-wave',
  online: 'mobile-screen',
};

export const PAYMENT_TONES: Record<PaymentState, Tone> = {
  pending: 'warning',
  paid: 'accent',
  failed: 'danger',
  cash_collected: 'accent',
  unpaid: 'danger',
};
