export { NotFoundScreen as default } from '@/FallbackScreens'
