import type { PaymentMethod, PaymentState } from '@tipahiya/domain/records';
import type { Tone } from '../../shared/components/layout';

export const PAYMENT_ICONS: Record<PaymentMethod, string> = {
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
