export { NoticesScreen as default } from '@/features/settings/about/NoticesScreen'
