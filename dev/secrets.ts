export const DEV_SECRETS = {
  hashSecret: 'dev-hash-secret',
  exchangeToken: 'dev-exchange-token',
  maskedPhone: '+911100000000',
};

export const BANK_CREDENTIALS = {
  apiKey: 'dev-bank-key',
  webhookSecret: `whsec_${btoa('dev-bank-webhook-secret!')}`,
};
