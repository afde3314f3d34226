import type { Language } from '@tipahiya/domain/language';
import type { CodePurpose } from '../ports';

// Carriers drop a message that differs from its registered DLT template: register a change before deploying it.
const TEMPLATES: Record<CodePurpose, Record<Language, (code: string) => string>> = {
  sign_in: {
    en: code => `${code} is your Tipahiya sign-in code. Do not tell it to anyone.`,
    hi: code => `${code} आपका तिपहिया साइन-इन कोड है। इसे किसी को न बताएँ।`,
    bn: code => `${code} আপনার তিপহিয়া সাইন-ইন কোড। কাউকে বলবেন না।`,
  },
  payout_change: {
    en: code => `${code} is the code to change your Tipahiya payout account. Do not tell it to anyone.`,
    hi: code => `${code} तिपहिया भुगतान खाता बदलने का कोड है। किसी को न बताएँ।`,
    bn: code => `${code} তিপহিয়া পেআউট অ্যাকাউন্ট বদলের কোড। কাউকে বলবেন না।`,
  },
};

export function formatCodeMessage(purpose: CodePurpose, language: Language, code: string): string {
  return TEMPLATES[purpose][language](code);
}
