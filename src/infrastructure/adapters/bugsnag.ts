import Bugsnag, { type Event } from '@bugsnag/expo';
import type { CrashReporter } from '../ports';
import { scrubText } from './scrubText';

/** Bugsnag redacts only metadata keys, so messages and the device id are handled here. */
function scrubEvent(event: Event): void {
  for (const error of event.errors) error.errorMessage = scrubText(error.errorMessage);
  event.device.id = undefined;
  event.setUser();
}

export function startBugsnag(apiKey: string): CrashReporter {
  Bugsnag.start({
    apiKey,
    // Sessions carry the device id; request, log and error breadcrumbs carry URLs and raw messages.
    autoTrackSessions: false,
    enabledBreadcrumbTypes: ['state'],
    redactedKeys: [/phone|wallet|code|token|address|position|polyline|fix|^(lat|lng|name)/i],
    onError: scrubEvent,
  });
  return {
    reportError(error, context) {
      Bugsnag.notify(error instanceof Error ? error : new Error(String(error)), event => {
        event.context = context;
      });
    },
  };
}
