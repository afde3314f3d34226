import { bn } from 'date-fns/locale/bn';
import type { commonText as english } from '../en/common';

function getDayPart(hour: number): string {
  if (hour < 4 || hour >= 20) return 'রাত';
  if (hour < 12) return 'সকাল';
  if (hour < 16) return 'দুপুর';
  return hour < 18 ? 'বিকেল' : 'সন্ধ্যা';
}

export const commonText: typeof english = {
  common: {
    appName: 'তিপহিয়া',
    languageName: 'বাংলা',
    back: 'পিছনে',
    close: 'বন্ধ করুন',
    ok: 'ঠিক আছে',
    done: 'হয়ে গেছে',
    save: 'সেভ করুন',
    notNow: 'এখন নয়',
    retry: 'আবার চেষ্টা করুন',
    loading: 'লোড হচ্ছে…',
    loadMore: 'আরও দেখান',
    openSettings: 'সেটিংস খুলুন',
    unrated: 'নতুন',
    offlineBanner: 'নেটওয়ার্ক নেই – আবার জুড়ছে',
    loadFailed: 'এটি লোড করা গেল না',
    loadFailedBody: 'নেটওয়ার্ক দেখে আবার চেষ্টা করুন।',
    showingSaved: 'আগের বারের তথ্য দেখানো হচ্ছে',
    crashed: 'এই স্ক্রিন থেমে গেছে',
    crashedBody: 'আপনার ট্রিপ আর টাকা নিরাপদ আছে।',
    reopen: 'আবার খুলুন',
    discardTitle: 'না পাঠিয়ে ফিরে যাবেন?',
    discard: 'ফিরে যান',
    keepEditing: 'এখানেই থাকুন',
    backToTrip: 'ট্রিপে ফিরুন',
  },
  units: { meters: 'মি', kilometres: 'কিমি', minutes: 'মিনিট' },
  dates: {
    locale: bn,
    today: 'আজ',
    yesterday: 'গতকাল',
    clockTime: (time, hour) => `${getDayPart(hour)} ${time}`,
  },
};
