import { buildDialerUrl, buildMailUrl, buildMapUrl } from '../../../src/adapters/linkUrls';

async function dispatchLink(url) {
  window.dispatchEvent(new CustomEvent('preview:link', { detail: url }));
}

/** Dispatches each URL as a `preview:link` event, without navigating. */
export const links = {
  openSettings: () => dispatchLink('app-settings:'),
  openMap: (position) => dispatchLink(buildMapUrl(position)),
  openDialer: (number) => dispatchLink(buildDialerUrl(number)),
  openMail: (address) => dispatchLink(buildMailUrl(address)),
};
