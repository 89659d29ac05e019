import type { Api } from '../http/shell';
import { pageHeaders } from './layout';
import { renderPrivacyPage } from './privacyPage';
import { describeSite, type SiteSettings } from './site';
import { renderSupportPage } from './supportPage';
import { renderTermsPage } from './termsPage';

/** A page that the operator hosts elsewhere redirects there, so that only one version is public. */
export function addInformationPages(api: Api, settings: SiteSettings): void {
  const site = describeSite(settings);
  const pages = [
    { path: '/privacy', url: site.privacyUrl, render: renderPrivacyPage },
    { path: '/terms', url: site.termsUrl, render: renderTermsPage },
    { path: '/support', url: site.supportUrl, render: renderSupportPage },
  ];
  for (const { path, url, render } of pages) {
    const isOverridden = url !== `${settings.PUBLIC_URL}${path}`;
    api.get(path, pageHeaders, (c) => (isOverridden ? c.redirect(url) : c.html(render(site))));
  }
}
