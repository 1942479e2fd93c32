export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** Where the Cloud Functions live, without a function's name. */
  functionsUrl: string;
  /** The bar's public site: bottle links, label photos and the passkey domain. */
  siteUrl: string;
  sentryDsn: string | null;
}
