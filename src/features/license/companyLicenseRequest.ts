import type { BuildConfig } from '@/services/system'

const SUBJECT = 'Earshot company license'

export function createCompanyLicenseUrl({ licenseEmail, appVersion }: BuildConfig): string {
  // RFC 6068 requires CRLF, and mail apps show the `+` that URLSearchParams writes for a space.
  const body = [
    'Hello,',
    '',
    'We would like a company license for Earshot.',
    '',
    'Company:',
    'Number of users:',
    'Billing address:',
    '',
    `Earshot ${appVersion}`,
  ].join('\r\n')
  return `mailto:${licenseEmail}?subject=${encodeURIComponent(SUBJECT)}&body=${encodeURIComponent(body)}`
}
