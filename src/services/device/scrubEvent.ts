import type { Breadcrumb, ErrorEvent } from "@sentry/react-native";

const REDACTED = "[redacted]";

const SENSITIVE_PATTERNS = [
  // A query string, such as getNearby's coordinates.
  /\?\S+=\S*/g,
  // An e-mail address.
  /[^\s@/]+@[^\s@/]+/g,
  // A share token, an id or a part of an ID token. Identifiers in error messages are rarely this long.
  /[\w-]{22,}/g,
  // A position in degrees and minutes, or in decimal degrees.
  /\d+°[\d.′″]*|-?\d{1,3}[.,]\d+/g,
  // A phone number.
  /\+?\d[\d ()-]{5,}\d/g,
];

function scrubText(text: string | undefined): string | undefined {
  return (
    text && SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text)
  );
}

/** Keeps a request's method, path and status. Any other data, such as console arguments, is dropped. */
function scrubBreadcrumb({ message, data, ...breadcrumb }: Breadcrumb): Breadcrumb {
  return {
    ...breadcrumb,
    message: scrubText(message),
    data: data?.url
      ? { method: data.method, status_code: data.status_code, url: scrubText(String(data.url)) }
      : undefined,
  };
}

/** Returns `event` without positions, tokens, phone numbers or e-mail addresses. */
export function scrubEvent({ extra, request, user, ...event }: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: scrubText(event.message),
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
  };
}
