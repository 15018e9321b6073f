export type PageMessage = {
  httpStatus: number;
  illustration: string;
  title: string;
  text: string;
  /** True when the page cannot tell how the trip stands. */
  isOutcomeUnknown: boolean;
};

/** The pages that show no trip data. */
export const PAGE_MESSAGES = {
  ended: {
    httpStatus: 200,
    illustration: "lighthouse",
    title: "Trip ended",
    text: "The skipper has ended this trip, so their position is no longer shared.",
    isOutcomeUnknown: false,
  },
  invalid: {
    httpStatus: 404,
    illustration: "buoy",
    title: "This link is not valid",
    text: "It may have been cut short. Open the whole link from the message, or ask for it again.",
    isOutcomeUnknown: true,
  },
  serverError: {
    httpStatus: 500,
    illustration: "offline",
    title: "We can’t show this trip right now",
    text: "The problem is at our end. This page tries again by itself.",
    isOutcomeUnknown: true,
  },
} satisfies Record<string, PageMessage>;
