import { hi } from 'date-fns/locale/hi';
import type { commonText as english } from '../en/common';

function getDayPart(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

export const commonText: typeof english = {
  common: {
    appName: 'तिपहिया',
    languageName: 'हिन्दी',
    back: 'पीछे',
    close: 'बंद करें',
    ok: 'ठीक है',
    done: 'हो गया',
    save: 'सेव करें',
    notNow: 'अभी नहीं',
    retry: 'फिर कोशिश करें',
    loading: 'लोड हो रहा है…',
    loadMore: 'और दिखाएँ',
    openSettings: 'सेटिंग खोलें',
    unrated: 'नया',
    offlineBanner: 'नेटवर्क नहीं – फिर जुड़ रहे हैं',
    loadFailed: 'यह लोड नहीं हो सका',
    loadFailedBody: 'नेटवर्क देखें और फिर कोशिश करें।',
    showingSaved: 'पिछली बार की जानकारी दिख रही है',
    crashed: 'यह स्क्रीन रुक गई',
    crashedBody: 'आपकी ट्रिप और आपके पैसे सुरक्षित हैं।',
    reopen: 'फिर खोलें',
    discardTitle: 'बिना भेजे वापस जाएँ?',
    discard: 'वापस जाएँ',
    keepEditing: 'यहीं रहें',
    backToTrip: 'ट्रिप पर लौटें',
  },
  units: { meters: 'मी', kilometres: 'किमी', minutes: 'मिनट' },
  dates: {
    locale: hi,
    today: 'आज',
    yesterday: 'कल',
    clockTime: (time, hour) => `${getDayPart(hour)} ${time}`,
  },
};
