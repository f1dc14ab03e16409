/** A missing URL hides its link. */
export interface LegalLinks {
  readonly termsUrl?: string;
  readonly privacyUrl?: string;
}

function parseHttpsUrl(value: string | undefined): string | undefined {
  return /^https:\/\/\S+$/.exec(value?.trim() ?? '')?.[0];
}

export function readLegalLinks(): LegalLinks {
  return {
    termsUrl: parseHttpsUrl(process.env.EXPO_PUBLIC_TERMS_URL),
    privacyUrl: parseHttpsUrl(process.env.EXPO_PUBLIC_PRIVACY_URL),
  };
}
