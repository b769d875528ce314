export { ProviderScreen as default } from '@/features/settings/provider/ProviderScreen'
