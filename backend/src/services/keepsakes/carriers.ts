/** The tracking number is appended to each address. */
const TRACKING_URL_PREFIXES = new Map([
  ['usps', 'https://tools.usps.com/go/TrackConfirmAction?tLabels='],
  ['ups', 'https://www.ups.com/track?tracknum='],
  ['fedex', 'https://www.fedex.com/fedextrack/?trknbr='],
  ['dhl', 'https://www.dhl.com/global-en/home/tracking.html?tracking-id='],
  ['canada-post', 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor='],
  ['royal-mail', 'https://www.royalmail.com/track-your-item#/tracking-results/'],
]);

/** "other" has no tracking page. */
export const CARRIERS = [...TRACKING_URL_PREFIXES.keys(), 'other'];

export function createTrackingUrl(carrier: string | null, trackingNumber: string | null): string | null {
  const prefix = TRACKING_URL_PREFIXES.get(carrier ?? '');
  return prefix && trackingNumber ? prefix + encodeURIComponent(trackingNumber.replace(/\s/g, '')) : null;
}
